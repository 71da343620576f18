<resources>
    <color name="brand_primary">#E94057</color>
    <color name="window_background">#FFFFFF</color>
</resources>
