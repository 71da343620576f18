<?xml version="1.0" encoding="utf-8"?>
<!-- Backup rules from Android 12. The database domain holds dateward.sqlite and AsyncStorage.
     notifee's database lists alarms, which a restore does not bring back. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="." />
        <exclude domain="database" path="notifee_core_database" />
        <exclude domain="database" path="notifee_core_database-journal" />
        <exclude domain="database" path="notifee_core_database-shm" />
        <exclude domain="database" path="notifee_core_database-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <exclude domain="database" path="notifee_core_database" />
        <exclude domain="database" path="notifee_core_database-journal" />
        <exclude domain="database" path="notifee_core_database-shm" />
        <exclude domain="database" path="notifee_core_database-wal" />
    </device-transfer>
</data-extraction-rules>
