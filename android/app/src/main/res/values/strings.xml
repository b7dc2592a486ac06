<resources>
    <string name="app_name">Tận Xưởng</string>
</resources>
