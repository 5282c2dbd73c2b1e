<resources>
    <color name="app_background">#F7F2E7</color>
    <color name="mark_background">#2B2A6B</color>
</resources>
