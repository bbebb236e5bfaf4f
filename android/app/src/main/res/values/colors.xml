<resources>
    <color name="navy">#0E1734</color>
    <color name="window_background">#FFFFFF</color>
</resources>
