<!--
    On Android 12 and later, allowBackup="false" does not stop a device-to-device transfer, which
    would copy the session token.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" />
        <exclude domain="file" />
        <exclude domain="database" />
        <exclude domain="sharedpref" />
    </device-transfer>
</data-extraction-rules>
