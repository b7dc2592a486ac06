<resources>
    <color name="primary">#5B5EEE</color>
</resources>
