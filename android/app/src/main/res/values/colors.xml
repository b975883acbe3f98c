<resources>
    <color name="icon_ground">#F7941E</color>
    <color name="screen_ground">#F6F6F6</color>
    <color name="accent_text">#A85400</color>
</resources>
