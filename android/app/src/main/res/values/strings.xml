<resources>
    <string name="app_name">Tankarte</string>
</resources>
