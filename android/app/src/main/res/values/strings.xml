<resources>
    <string name="app_name">Karstway</string>
</resources>
