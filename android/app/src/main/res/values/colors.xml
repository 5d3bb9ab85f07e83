<resources>
    <color name="app_background">#FAF7F1</color>
    <color name="app_primary">#14403F</color>
    <color name="bootsplash_background">#14403F</color>
</resources>
