<?xml version="1.0" encoding="utf-8"?>
<!-- Backups hold everything except the session token and this device's notification state. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
        <exclude domain="database" path="async-storage/databases/denlight-notifications" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
        <exclude domain="database" path="async-storage/databases/denlight-notifications" />
    </device-transfer>
</data-extraction-rules>
