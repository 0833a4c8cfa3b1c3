<resources>
    <string name="app_name">Dealerlane</string>
</resources>
