<resources>
    <color name="app_background">#0F1615</color>
    <color name="app_primary">#8FD3C7</color>
</resources>
