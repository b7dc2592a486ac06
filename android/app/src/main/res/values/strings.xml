<resources>
    <string name="app_name">TanXuong</string>
</resources>
