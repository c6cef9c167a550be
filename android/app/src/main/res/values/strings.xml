<resources>
    <string name="app_name">Offblocks</string>
</resources>
