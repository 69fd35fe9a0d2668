<resources>
    <color name="brand">#1E58D6</color>
    <color name="app_background">#F3F5F9</color>
    <color name="app_primary">#1E58D6</color>
</resources>
