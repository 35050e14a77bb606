<resources>
    <!-- The logo's blue, which is legible on light and on dark. -->
    <color name="icon">#2F86FF</color>
</resources>
