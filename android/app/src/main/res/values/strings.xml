<resources>
    <string name="app_name">CivicShelf</string>
</resources>
