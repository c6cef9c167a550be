<resources>
    <color name="ground">#FFFFFF</color>
    <color name="icon_background">#133E87</color>
    <color name="action">#133E87</color>
</resources>
