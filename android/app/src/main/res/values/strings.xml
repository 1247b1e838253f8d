<resources>
    <string name="app_name">Hitoase</string>
</resources>
