<resources>
    <string name="app_name">Civic Shelf</string>
</resources>
