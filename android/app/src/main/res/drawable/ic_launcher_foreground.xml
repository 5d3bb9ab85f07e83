<!-- The paths of src/assets/logo.svg, inside the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="124"
    android:viewportHeight="124">
    <group
        android:translateX="38"
        android:translateY="38">
        <path
            android:fillColor="#F2B33D"
            android:pathData="M8 2.6Q16 0.8 23 5V26Q16 21.8 8 23.6ZM40 2.6Q32 0.8 25 5V26Q32 21.8 40 23.6Z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M6 29H42A5 5 0 0 1 47 34V41A5 5 0 0 1 42 46H6A5 5 0 0 1 1 41V34A5 5 0 0 1 6 29ZM14 33.5A2 2 0 0 0 14 37.5H34A2 2 0 0 0 34 33.5Z" />
    </group>
</vector>
