<resources>
    <color name="background">#0B0D11</color>
    <color name="primary">#5AA2FF</color>
    <color name="primary_soft">#14284A</color>
    <color name="surface">#181B21</color>
    <color name="text">#F5F7FA</color>
    <color name="text_secondary">#9FA7B5</color>
</resources>
