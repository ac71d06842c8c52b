<resources>
    <color name="brand">#FF4700</color>
    <color name="primary">#D93A00</color>
    <color name="background">#F8FAFC</color>
</resources>
