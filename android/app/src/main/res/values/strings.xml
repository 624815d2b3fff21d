<resources>
    <string name="app_name">Lemma</string>
</resources>
