<resources>
    <color name="page">#f4f4f5</color>
    <color name="accent_text">#51661a</color>
    <color name="on_tile">#16181b</color>
</resources>
