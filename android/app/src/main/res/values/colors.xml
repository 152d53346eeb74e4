<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F6F4EC</color>
    <color name="accent">#065F40</color>
    <color name="icon_background">#222222</color>
</resources>
