<resources>
    <color name="background">#0F0C17</color>
    <color name="primary">#B19BFA</color>
</resources>
