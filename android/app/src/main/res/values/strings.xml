<resources>
    <string name="app_name">Ringout</string>
</resources>
