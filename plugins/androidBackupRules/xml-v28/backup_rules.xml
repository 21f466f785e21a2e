<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. A backup with no applicable include rule takes everything, so the first rule
     names a file that never exists. -->
<full-backup-content>
  <include domain="sharedpref" path="none.xml" />
  <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
