<resources>
    <color name="background">#F4F5F8</color>
    <color name="primary">#0A5FE0</color>
    <color name="primary_soft">#E5EFFF</color>
    <color name="surface">#FFFFFF</color>
    <color name="text">#0E1116</color>
    <color name="text_secondary">#5B6270</color>
</resources>
