<!-- The same values as in src/design/tokens.ts. -->
<resources>
    <color name="background">#F6F8FA</color>
    <color name="accent">#0369A1</color>
    <color name="brand">#7DD3FC</color>
</resources>
