<resources>
    <color name="primary">#92B6FF</color>
</resources>
