<resources>
    <string name="app_name">ひとあせ</string>
</resources>
