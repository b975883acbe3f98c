<resources>
    <string name="app_name">MedicineHistoryTracker</string>
</resources>
