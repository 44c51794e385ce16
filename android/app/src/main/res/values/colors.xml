<resources>
    <color name="background">#EEF2F0</color>
    <color name="primary">#087F57</color>
    <color name="icon_background">#087F57</color>
</resources>
