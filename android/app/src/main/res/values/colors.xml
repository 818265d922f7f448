<resources>
    <color name="navy">#14294B</color>
    <color name="primary">#1D4A9C</color>
</resources>
