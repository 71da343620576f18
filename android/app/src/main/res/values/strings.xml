<resources>
    <string name="app_name">Dateward</string>
</resources>
