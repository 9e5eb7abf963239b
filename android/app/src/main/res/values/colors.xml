<resources>
    <color name="navy">#152D5E</color>
    <color name="accent">#2563EB</color>
    <color name="page">#FFFFFF</color>
</resources>
