<resources>
    <color name="page">#f8f9fa</color>
    <color name="primary">#1967d2</color>
    <color name="icon_background">#1967d2</color>
</resources>
