<resources>
    <!-- As in src/theme/colors.ts. -->
    <color name="canvas">#141A15</color>
    <color name="action">#E3B56B</color>
</resources>
