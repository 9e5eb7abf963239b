<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:width="88dp" android:height="88dp" android:gravity="center">
        <shape>
            <solid android:color="@color/navy" />
            <corners android:radius="24dp" />
        </shape>
    </item>
    <item android:width="132dp" android:height="132dp" android:gravity="center" android:drawable="@drawable/mark" />
</layer-list>
