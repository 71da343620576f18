<?xml version="1.0" encoding="utf-8"?>
<!-- Backup rules up to Android 11. Keep them equal to data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="." />
    <exclude domain="database" path="notifee_core_database" />
    <exclude domain="database" path="notifee_core_database-journal" />
    <exclude domain="database" path="notifee_core_database-shm" />
    <exclude domain="database" path="notifee_core_database-wal" />
</full-backup-content>
