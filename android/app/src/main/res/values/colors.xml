<resources>
    <color name="background">#F7F6FB</color>
    <color name="brand">#5B2FD6</color>
    <color name="primary">#5B2FD6</color>
</resources>
