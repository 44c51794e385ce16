<resources>
    <color name="background">#121618</color>
    <color name="primary">#3ECF97</color>
</resources>
