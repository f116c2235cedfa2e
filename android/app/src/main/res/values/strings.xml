<resources>
    <string name="app_name">Nearlands</string>
</resources>
