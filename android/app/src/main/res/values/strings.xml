<resources>
    <string name="app_name">Denlight</string>
</resources>
