<resources>
    <color name="accent">#60A5FA</color>
    <color name="page">#0B1320</color>
</resources>
