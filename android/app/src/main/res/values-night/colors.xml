<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#2B2B2B</color>
    <color name="accent">#25C088</color>
</resources>
