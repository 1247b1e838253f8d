<resources>
    <color name="page">#16181b</color>
    <color name="accent_text">#c9e483</color>
</resources>
