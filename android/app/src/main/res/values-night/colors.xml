<resources>
    <color name="ground">#1C1C1E</color>
    <color name="action">#8DB6FF</color>
</resources>
