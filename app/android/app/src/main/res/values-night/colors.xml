<resources>
    <color name="page">#121212</color>
    <color name="primary">#6cb2ff</color>
</resources>
