<resources>
    <color name="window_background">#141416</color>
</resources>
