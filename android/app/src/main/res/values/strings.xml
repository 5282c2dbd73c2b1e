<resources>
    <string name="app_name">Hindworth</string>
</resources>
