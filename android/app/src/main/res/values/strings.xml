<resources>
    <string name="app_name">Framewalk</string>
</resources>
