<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Keep the exclusions equal to those in data_extraction_rules.xml. -->
<full-backup-content>
    <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    <exclude domain="database" path="async-storage/databases/denlight-notifications" />
</full-backup-content>
