<resources>
    <string name="app_name">Medicine History</string>
</resources>
