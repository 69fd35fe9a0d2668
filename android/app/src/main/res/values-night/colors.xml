<resources>
    <color name="app_background">#0E121B</color>
    <color name="app_primary">#79A5FF</color>
</resources>
