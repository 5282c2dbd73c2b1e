<resources>
    <string name="app_name">Hindworth Dev</string>
</resources>
