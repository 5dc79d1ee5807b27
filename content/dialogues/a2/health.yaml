- id: d-3500
  level: A2
  topic: Health
  title: Moving a checkup to Thursday
  voices: { Dylan: male, Clerk: female }
  sentences:
    - id: s-3500-00
      speaker: Dylan
      english: Hi, I have an appointment tomorrow at ten.
      korean: 안녕하세요, 내일 열 시에 예약이 돼 있는데요.
      notes:
        - phrase: appointment
          meaning: (진료) 예약
          explanation: 보통 병원이나 미용실 예약은 appointment, 식당이나 호텔 예약은 reservation이에요.
    - id: s-3500-01
      speaker: Dylan
      english: Could I change it to another day?
      korean: 다른 날로 바꿀 수 있을까요?
    - id: s-3500-02
      speaker: Clerk
      english: Sure. Is it for your yearly checkup?
      korean: 그럼요. 해마다 받으시는 검진이죠?
      notes:
        - phrase: checkup
          meaning: 건강 검진
          explanation: 아프지 않아도 정기적으로 받는 진찰이에요. 받는다고 할 때는 get이나 have를 써요.
    - id: s-3500-03
      speaker: Dylan
      english: Yes, and I'm sorry to change it again.
      korean: 네, 또 바꿔서 죄송해요.
    - id: s-3500-04
      speaker: Clerk
      english: We have an opening on Thursday at eight.
      korean: 목요일 여덟 시에 빈자리가 있어요.
      notes:
        - phrase: an opening
          meaning: 비어 있는 시간
          explanation: 예약표에서 아직 차지 않은 자리를 말해요.
    - id: s-3500-05
      speaker: Dylan
      english: Do you have anything a little later?
      korean: 조금 더 늦은 시간은 없나요?
    - id: s-3500-06
      speaker: Clerk
      english: Yes, but you'll have to wait until March.
      korean: 있긴 한데 3월까지 기다리셔야 해요.
    - id: s-3500-07
      speaker: Dylan
      english: Then I'll get up early on Thursday.
      korean: 그럼 목요일에 일찍 일어날게요.

- id: d-3501
  level: A2
  topic: Health
  title: A stiff neck
  voices: { Tara: female, Owen: male }
  sentences:
    - id: s-3501-00
      speaker: Tara
      english: Why are you turning your whole body like that?
      korean: 왜 그렇게 몸을 통째로 돌려?
    - id: s-3501-01
      speaker: Owen
      english: I slept wrong, and now I can't move my neck.
      korean: 잠을 잘못 자서 목이 안 돌아가.
      notes:
        - phrase: slept wrong
          meaning: 잠을 잘못 잤다
          explanation: 나쁜 자세로 잤다는 뜻이에요. 잠을 설친 것은 slept badly예요.

- id: d-3502
  level: A2
  topic: Health
  title: A twisted ankle
  voices: { Doctor: female, Marcus: male }
  sentences:
    - id: s-3502-00
      speaker: Doctor
      english: So, what happened to your ankle?
      korean: 발목은 어쩌다 그러셨어요?
    - id: s-3502-01
      speaker: Marcus
      english: I twisted it at a basketball game.
      korean: 농구 경기에서 삐었어요.
      notes:
        - phrase: twisted it
          meaning: 삐었다, 접질렸다
          explanation: twist는 '비틀다'예요. 발목이나 무릎을 접질렸을 때 써요.
    - id: s-3502-02
      speaker: Doctor
      english: Did you jump and land badly?
      korean: 점프했다가 잘못 착지하셨어요?
    - id: s-3502-03
      speaker: Marcus
      english: No, I was carrying hot dogs to my seat.
      korean: 아니요, 핫도그 들고 자리로 가던 중이었어요.
    - id: s-3502-04
      speaker: Doctor
      english: I see. Does it hurt when I press here?
      korean: 그렇군요. 여기를 누르면 아프세요?
    - id: s-3502-05
      speaker: Marcus
      english: Yes! Please don't do that again.
      korean: 네! 제발 다시 누르지 마세요.
    - id: s-3502-06
      speaker: Doctor
      english: Well, the X-ray shows it isn't broken.
      korean: 엑스레이를 보니 부러지지는 않았어요.
    - id: s-3502-07
      speaker: Marcus
      english: Then why is it so swollen?
      korean: 그런데 왜 이렇게 부었어요?
      notes:
        - phrase: swollen
          meaning: 부은
          explanation: swell(붓다)의 과거분사예요. be동사와 함께 부어 있는 상태를 말해요.
    - id: s-3502-08
      speaker: Doctor
      english: That's normal for the first few days.
      korean: 처음 며칠은 원래 그래요.
    - id: s-3502-09
      speaker: Doctor
      english: Put ice on it and stay off it.
      korean: 얼음찜질하시고 그 발은 딛지 마세요.
      notes:
        - phrase: stay off it
          meaning: 그 발을 딛지 않다
          explanation: 다친 발이나 다리에 체중을 싣지 말라는 뜻이에요.
    - id: s-3502-10
      speaker: Marcus
      english: Okay, I'll watch the next game at home.
      korean: 네, 다음 경기는 집에서 볼게요.

- id: d-3503
  level: A2
  topic: Health
  title: Red as a tomato
  voices: { Jenna: female, Raul: male }
  sentences:
    - id: s-3503-00
      speaker: Jenna
      english: Wow, you're as red as a tomato!
      korean: 와, 너 토마토처럼 빨개!
    - id: s-3503-01
      speaker: Raul
      english: I fell asleep on the beach yesterday.
      korean: 어제 해변에서 잠들었어.
      notes:
        - phrase: fell asleep
          meaning: 잠들었다
          explanation: sleep은 자는 상태, fall asleep은 잠이 드는 순간을 말해요.
    - id: s-3503-02
      speaker: Jenna
      english: How long were you out there?
      korean: 거기 얼마나 있었는데?
    - id: s-3503-03
      speaker: Raul
      english: Three hours, and now even my shirt hurts.
      korean: 세 시간. 이제 셔츠만 닿아도 아파.
    - id: s-3503-04
      speaker: Jenna
      english: That's a really bad sunburn.
      korean: 진짜 심하게 탔다.
      notes:
        - phrase: sunburn
          meaning: 햇볕에 입은 화상
          explanation: 빨갛고 따갑게 탄 것은 sunburn, 보기 좋게 그을린 것은 tan이에요.
    - id: s-3503-05
      speaker: Jenna
      english: You should take a cool shower.
      korean: 시원한 물로 샤워해 봐.
    - id: s-3503-06
      speaker: Raul
      english: I did, but that's not the worst part.
      korean: 했어. 그런데 더 심각한 게 있어.
      notes:
        - phrase: the worst part
          meaning: 가장 나쁜 점
          explanation: 이야기에서 제일 곤란한 대목을 꺼낼 때 써요.
    - id: s-3503-07
      speaker: Raul
      english: There's a white square on my chest.
      korean: 가슴에 하얀 네모가 생겼어.
    - id: s-3503-08
      speaker: Jenna
      english: From your book? Wait here, I'll get some cream.
      korean: 책 자국이야? 여기 있어, 연고 가져올게.

- id: d-3504
  level: A2
  topic: Health
  title: Will it make me sleepy?
  voices: { Bora: female, Pharmacist: male }
  sentences:
    - id: s-3504-00
      speaker: Bora
      english: Excuse me, will this cold medicine make me sleepy?
      korean: 저기요, 이 감기약 먹으면 졸린가요?
      notes:
        - phrase: make me sleepy
          meaning: 졸리게 하다
          explanation: 영어에서는 약을 주어로 삼아 'make + 사람 + 형용사'로 말해요.
    - id: s-3504-01
      speaker: Pharmacist
      english: Yes, that one is for nighttime.
      korean: 네, 그건 밤에 먹는 약이에요.
    - id: s-3504-02
      speaker: Bora
      english: That's a problem, because I drive a bus.
      korean: 그럼 곤란한데요, 제가 버스를 운전하거든요.
    - id: s-3504-03
      speaker: Pharmacist
      english: Then you should take this one instead.
      korean: 그럼 대신 이걸 드세요.
    - id: s-3504-04
      speaker: Bora
      english: Will it help with a stuffy nose?
      korean: 코 막힌 데도 듣나요?
    - id: s-3504-05
      speaker: Pharmacist
      english: Yes, and it's good for headaches, too.
      korean: 네, 두통에도 좋아요.
    - id: s-3504-06
      speaker: Bora
      english: Can I take it on an empty stomach?
      korean: 빈속에 먹어도 돼요?
      notes:
        - phrase: on an empty stomach
          meaning: 빈속에
          explanation: 전치사는 in이 아니라 on이에요. 약 설명서에 자주 나와요.
    - id: s-3504-07
      speaker: Pharmacist
      english: It's better to eat something first.
      korean: 뭐라도 먼저 드시는 게 좋아요.
      notes:
        - phrase: It's better to
          meaning: ~하는 편이 좋다
          explanation: had better는 경고처럼 들릴 수 있지만 이 말은 부드러운 조언이에요.
    - id: s-3504-08
      speaker: Bora
      english: Okay, I'll take these cookies, too.
      korean: 그럼 이 쿠키도 같이 살게요.

- id: d-3505
  level: A2
  topic: Health
  title: The day after leg day
  voices: { Chris: male, Noor: female }
  sentences:
    - id: s-3505-00
      speaker: Chris
      english: Can we take the elevator, please?
      korean: 우리 제발 엘리베이터 타면 안 될까?
    - id: s-3505-01
      speaker: Noor
      english: We're only going down one floor.
      korean: 한 층만 내려가면 되는데.
    - id: s-3505-02
      speaker: Chris
      english: I worked out yesterday, and my legs are so sore.
      korean: 어제 운동했더니 다리에 알이 잔뜩 배겼어.
      notes:
        - phrase: sore
          meaning: 뻐근한, 알이 밴
          explanation: 운동한 다음 날의 근육통은 sick이 아니라 sore로 말해요.
    - id: s-3505-03
      speaker: Noor
      english: So that's why you're walking like a duck.
      korean: 그래서 오리처럼 걷는 거였구나.

- id: d-3506
  level: A2
  topic: Health
  title: Giving blood for the first time
  voices: { Nurse: male, Alice: female }
  sentences:
    - id: s-3506-00
      speaker: Nurse
      english: Is this your first time giving blood?
      korean: 헌혈은 처음이세요?
      notes:
        - phrase: giving blood
          meaning: 헌혈하기
          explanation: donate blood와 같은 뜻인데 더 일상적인 말이에요.
    - id: s-3506-01
      speaker: Alice
      english: Yes, and I'm a little nervous.
      korean: 네, 그래서 좀 긴장돼요.
    - id: s-3506-02
      speaker: Nurse
      english: That's normal. Did you eat breakfast today?
      korean: 다들 그래요. 오늘 아침은 드셨어요?
    - id: s-3506-03
      speaker: Alice
      english: I had two eggs and some toast.
      korean: 달걀 두 개하고 토스트를 먹었어요.
    - id: s-3506-04
      speaker: Nurse
      english: Perfect. Are you taking any medicine?
      korean: 잘하셨어요. 드시는 약이 있나요?
    - id: s-3506-05
      speaker: Alice
      english: No, only vitamins when I remember.
      korean: 아니요, 생각날 때 비타민만 먹어요.
      notes:
        - phrase: vitamins
          meaning: 비타민
          explanation: 미국에서는 첫 음절에 힘을 주어 '바이러민즈'처럼 읽어요.
    - id: s-3506-06
      speaker: Nurse
      english: Okay, please roll up your sleeve.
      korean: 네, 소매를 걷어 주세요.
      notes:
        - phrase: roll up your sleeve
          meaning: 소매를 걷다
          explanation: 채혈하거나 혈압을 잴 때 꼭 듣는 말이에요.
    - id: s-3506-07
      speaker: Alice
      english: How long is this going to take?
      korean: 얼마나 걸릴까요?
    - id: s-3506-08
      speaker: Nurse
      english: About ten minutes. You'll feel a little pinch.
      korean: 10분쯤이요. 조금 따끔할 거예요.
      notes:
        - phrase: a little pinch
          meaning: 살짝 따끔함
          explanation: pinch는 원래 '꼬집기'예요. 바늘을 찌르기 직전에 하는 말이에요.
    - id: s-3506-09
      speaker: Alice
      english: Oh, that was easier than I thought.
      korean: 어, 생각보다 별거 아니네요.
      notes:
        - phrase: than I thought
          meaning: 생각보다
          explanation: 비교급 뒤에 붙여요. 미리 했던 생각이라 과거형을 써요.
    - id: s-3506-10
      speaker: Nurse
      english: So, why did you decide to come today?
      korean: 그런데 오늘은 어떻게 오실 생각을 하셨어요?
    - id: s-3506-11
      speaker: Alice
      english: My dad was in an accident last year.
      korean: 작년에 아빠가 사고를 당하셨거든요.
    - id: s-3506-12
      speaker: Alice
      english: Somebody's blood saved his life.
      korean: 누군가의 피 덕분에 사셨어요.
    - id: s-3506-13
      speaker: Nurse
      english: I'm glad to hear that. How's he doing now?
      korean: 정말 다행이네요. 지금은 어떠세요?
    - id: s-3506-14
      speaker: Alice
      english: He's great. He drove me here.
      korean: 아주 건강하세요. 여기까지 태워다 주셨어요.
    - id: s-3506-15
      speaker: Nurse
      english: When we finish, rest for fifteen minutes.
      korean: 끝나면 15분 동안 쉬었다 가세요.
    - id: s-3506-16
      speaker: Nurse
      english: There's juice and cookies on that table.
      korean: 저 테이블에 주스하고 쿠키가 있어요.
    - id: s-3506-17
      speaker: Alice
      english: I'll take one for my dad, too.
      korean: 아빠 것도 하나 챙겨야겠어요.

- id: d-3507
  level: A2
  topic: Health
  title: No toothpaste on a burn
  voices: { Felix: male, Joy: female }
  sentences:
    - id: s-3507-00
      speaker: Felix
      english: I just burned my hand on the pan!
      korean: 방금 프라이팬에 손을 데었어!
      notes:
        - phrase: burned my hand
          meaning: 손을 데었다
          explanation: 실수로 다쳐도 영어에서는 I를 주어로 해요. 덴 물건은 on 뒤에 와요.
    - id: s-3507-01
      speaker: Joy
      english: Quick, hold it under cool water.
      korean: 얼른 시원한 물에 대고 있어.
    - id: s-3507-02
      speaker: Felix
      english: Can you get me the toothpaste?
      korean: 치약 좀 갖다줄래?
    - id: s-3507-03
      speaker: Felix
      english: My grandmother always used it for burns.
      korean: 우리 할머니는 데면 늘 치약을 바르셨거든.
    - id: s-3507-04
      speaker: Joy
      english: No, that will only make it worse.
      korean: 안 돼, 그러면 더 심해지기만 해.
      notes:
        - phrase: make it worse
          meaning: 악화시키다
          explanation: worse는 bad의 비교급이에요. 상처에도, 상황에도 써요.
    - id: s-3507-05
      speaker: Felix
      english: Then how about some ice?
      korean: 그럼 얼음은 어때?
    - id: s-3507-06
      speaker: Joy
      english: No ice, either. Just water for twenty minutes.
      korean: 얼음도 안 돼. 그냥 물에 20분 대고 있어.
    - id: s-3507-07
      speaker: Felix
      english: But who's going to finish the pancakes?
      korean: 그럼 팬케이크는 누가 마저 구워?
    - id: s-3507-08
      speaker: Joy
      english: Leave them to me and don't move.
      korean: 나한테 맡기고 가만히 있어.
      notes:
        - phrase: Leave them to me
          meaning: 나한테 맡겨
          explanation: 남의 일을 대신 맡을 때 써요. 하나일 때는 Leave it to me예요.

- id: d-3508
  level: A2
  topic: Health
  title: Nothing after midnight
  voices: { Nurse: female, Walt: male }
  sentences:
    - id: s-3508-00
      speaker: Nurse
      english: Please don't eat anything after midnight.
      korean: 자정 이후에는 아무것도 드시지 마세요.
    - id: s-3508-01
      speaker: Walt
      english: Can I have coffee before the blood test?
      korean: 피 검사 전에 커피는 마셔도 되나요?
    - id: s-3508-02
      speaker: Nurse
      english: I'm afraid not. You can only have water.
      korean: 죄송하지만 안 돼요. 물만 드실 수 있어요.
      notes:
        - phrase: I'm afraid not
          meaning: 아쉽지만 안 돼요
          explanation: 무섭다는 뜻이 아니라 No를 공손하게 말하는 방법이에요.
    - id: s-3508-03
      speaker: Walt
      english: Then give me your earliest appointment, please.
      korean: 그럼 제일 이른 시간으로 잡아 주세요.

- id: d-3509
  level: A2
  topic: Health
  title: Something we ate
  voices: { Hank: male, Suji: female, Pablo: male-2 }
  sentences:
    - id: s-3509-00
      speaker: Hank
      english: I was up all night with a stomachache.
      korean: 배가 아파서 밤새 한숨도 못 잤어.
      notes:
        - phrase: up all night
          meaning: 밤새 깨어 있는
          explanation: up에는 '안 자고 있는'이라는 뜻이 있어요.
    - id: s-3509-01
      speaker: Suji
      english: Me too. I threw up twice.
      korean: 나도. 두 번이나 토했어.
      notes:
        - phrase: threw up
          meaning: 토했다
          explanation: throw up의 과거형이에요. vomit보다 일상적인 말이에요.
    - id: s-3509-02
      speaker: Pablo
      english: That's strange. I feel perfectly fine.
      korean: 이상하다. 난 완전 멀쩡한데.
    - id: s-3509-03
      speaker: Hank
      english: Maybe it was something we ate at the picnic.
      korean: 소풍 가서 먹은 게 잘못됐나 봐.
      notes:
        - phrase: something we ate
          meaning: 우리가 먹은 무언가
          explanation: 배탈의 원인을 짐작할 때 덩어리째 쓰는 표현이에요.
    - id: s-3509-04
      speaker: Suji
      english: Pablo, did you have the egg salad?
      korean: 파블로, 너 달걀 샐러드 먹었어?
    - id: s-3509-05
      speaker: Pablo
      english: No, it was in my car all morning.
      korean: 아니, 그거 오전 내내 내 차에 있었잖아.
    - id: s-3509-06
      speaker: Pablo
      english: It smelled a little funny to me.
      korean: 냄새가 좀 이상하더라고.
      notes:
        - phrase: funny
          meaning: 이상한
          explanation: 냄새나 맛에 쓰면 웃기다는 뜻이 아니라 상한 것 같다는 뜻이에요.
    - id: s-3509-07
      speaker: Suji
      english: And you didn't say anything?
      korean: 그런데 아무 말도 안 했어?
    - id: s-3509-08
      speaker: Pablo
      english: Hank made it, so I was being polite.
      korean: 행크가 만든 거라 예의상 가만있었지.
    - id: s-3509-09
      speaker: Hank
      english: I'm sorry, Suji. I'll throw the rest away.
      korean: 미안해, 수지야. 남은 건 버릴게.

- id: d-3510
  level: A2
  topic: Health
  title: A singer with no voice
  voices: { Lena: female, Doctor: male }
  sentences:
    - id: s-3510-00
      speaker: Lena
      english: I lost my voice after a baseball game.
      korean: 야구 경기를 보고 나서 목이 쉬었어요.
      notes:
        - phrase: lost my voice
          meaning: 목소리가 안 나온다
          explanation: 목이 심하게 쉰 것을 영어에서는 목소리를 잃었다고 해요.
    - id: s-3510-01
      speaker: Doctor
      english: Were you shouting a lot?
      korean: 소리를 많이 지르셨어요?
    - id: s-3510-02
      speaker: Lena
      english: For four hours, and we still lost.
      korean: 네 시간 동안이요. 그런데도 졌어요.
    - id: s-3510-03
      speaker: Lena
      english: And I have to sing at a wedding next week.
      korean: 게다가 다음 주에 결혼식 축가를 불러야 해요.
    - id: s-3510-04
      speaker: Doctor
      english: Then you need to rest your voice.
      korean: 그럼 목을 쓰지 말고 쉬셔야 해요.
    - id: s-3510-05
      speaker: Lena
      english: Is it okay if I whisper?
      korean: 속삭이는 건 괜찮나요?
      notes:
        - phrase: Is it okay if
          meaning: ~해도 괜찮나요
          explanation: 뒤에 주어와 동사를 붙여 허락을 구해요.
    - id: s-3510-06
      speaker: Doctor
      english: No, that isn't good for it, either.
      korean: 아니요, 그것도 목에 안 좋아요.
    - id: s-3510-07
      speaker: Doctor
      english: Write things down and drink plenty of water.
      korean: 할 말은 글로 쓰고 물을 충분히 드세요.
      notes:
        - phrase: plenty of
          meaning: 충분히 많은
          explanation: 의사가 물이나 휴식을 권할 때 즐겨 쓰는 말이에요.
    - id: s-3510-08
      speaker: Lena
      english: When should I start?
      korean: 언제부터 하면 돼요?
    - id: s-3510-09
      speaker: Doctor
      english: Right now. Here's a pen.
      korean: 지금부터요. 여기 펜 있어요.

- id: d-3511
  level: A2
  topic: Health
  title: Eleven mosquito bites
  voices: { Arjun: male, Molly: female }
  sentences:
    - id: s-3511-00
      speaker: Arjun
      english: I got eleven mosquito bites last night.
      korean: 어젯밤에 모기한테 열한 방 물렸어.
      notes:
        - phrase: mosquito bites
          meaning: 모기 물린 자국
          explanation: bite는 명사로 '물린 곳'이에요. 물렸다고 할 때는 get과 함께 써요.
    - id: s-3511-01
      speaker: Molly
      english: Really? I didn't get any.
      korean: 정말? 난 한 방도 안 물렸는데.
    - id: s-3511-02
      speaker: Arjun
      english: Of course not. They were all busy with me.
      korean: 당연하지. 다들 나 무느라 바빴으니까.
    - id: s-3511-03
      speaker: Molly
      english: Stop scratching and put this cream on.
      korean: 그만 긁고 이 연고 발라.
      notes:
        - phrase: Stop scratching
          meaning: 그만 긁어
          explanation: stop 뒤에 -ing가 오면 하던 일을 멈춘다는 뜻이에요.

- id: d-3512
  level: A2
  topic: Health
  title: One small cavity
  voices: { Dentist: female, Jiho: male }
  sentences:
    - id: s-3512-00
      speaker: Dentist
      english: Do you have any pain on this side?
      korean: 이쪽에 통증이 있으세요?
    - id: s-3512-01
      speaker: Jiho
      english: Only when I drink something cold.
      korean: 찬 걸 마실 때만요.
      notes:
        - phrase: something cold
          meaning: 찬 것
          explanation: something을 꾸미는 형용사는 뒤에 와요.
    - id: s-3512-02
      speaker: Dentist
      english: I thought so. You have a small cavity.
      korean: 그럴 줄 알았어요. 작은 충치가 하나 있네요.
      notes:
        - phrase: cavity
          meaning: 충치
          explanation: 원래 '구멍'이라는 뜻이라 하나, 둘 셀 수 있어요.
    - id: s-3512-03
      speaker: Jiho
      english: But I brush three times a day!
      korean: 하루에 세 번이나 닦는데요!
    - id: s-3512-04
      speaker: Dentist
      english: Do you eat a lot of sweet things?
      korean: 단것을 많이 드세요?
    - id: s-3512-05
      speaker: Jiho
      english: Well, I keep some candy in my desk.
      korean: 음, 책상에 사탕을 좀 두고 먹긴 해요.
    - id: s-3512-06
      speaker: Dentist
      english: I can fix it today in thirty minutes.
      korean: 오늘 30분이면 치료할 수 있어요.
    - id: s-3512-07
      speaker: Jiho
      english: Could we do it some other time?
      korean: 다음에 하면 안 될까요?
      notes:
        - phrase: some other time
          meaning: 다음에 언젠가
          explanation: 날짜를 정하지 않고 슬쩍 미룰 때 써요.
    - id: s-3512-08
      speaker: Dentist
      english: Sure, but it'll get bigger and more expensive.
      korean: 되긴 하지만 더 커지고 더 비싸질 거예요.
    - id: s-3512-09
      speaker: Jiho
      english: More expensive? Let's do it now.
      korean: 더 비싸진다고요? 지금 해 주세요.

- id: d-3513
  level: A2
  topic: Health
  title: Calling an ambulance
  voices: { Operator: female, Diego: male }
  sentences:
    - id: s-3513-00
      speaker: Operator
      english: Nine one one, what's your emergency?
      korean: 911입니다. 무슨 일이십니까?
      notes:
        - phrase: Nine one one
          meaning: 911, 미국 긴급 전화
          explanation: 미국에서는 구급차, 소방, 경찰 모두 이 번호예요. 한 자리씩 읽어요.
    - id: s-3513-01
      speaker: Diego
      english: My neighbor fell off a ladder.
      korean: 옆집 분이 사다리에서 떨어지셨어요.
      notes:
        - phrase: fell off
          meaning: ~에서 떨어졌다
          explanation: 사다리나 자전거처럼 올라가 있던 것에서 떨어질 때 off를 써요.
    - id: s-3513-02
      speaker: Diego
      english: Please send an ambulance right away.
      korean: 빨리 구급차 좀 보내 주세요.
    - id: s-3513-03
      speaker: Operator
      english: What's the address, sir?
      korean: 주소가 어떻게 되나요?
    - id: s-3513-04
      speaker: Diego
      english: Forty-two Lake Street. We're behind the house.
      korean: 레이크가 42번지요. 집 뒤쪽에 있어요.
    - id: s-3513-05
      speaker: Operator
      english: Is he awake and breathing?
      korean: 의식이 있고 숨도 쉬시나요?
      notes:
        - phrase: awake
          meaning: 깨어 있는
          explanation: 응급 상황에서는 의식이 있느냐는 뜻으로 물어요.
    - id: s-3513-06
      speaker: Diego
      english: Yes, he's talking, but his leg looks broken.
      korean: 네, 말은 하시는데 다리가 부러진 것 같아요.
    - id: s-3513-07
      speaker: Operator
      english: About how old is he?
      korean: 연세가 대략 어떻게 되세요?
    - id: s-3513-08
      speaker: Diego
      english: I think he's in his seventies.
      korean: 70대이신 것 같아요.
      notes:
        - phrase: in his seventies
          meaning: 70대인
          explanation: 나이대는 'in + 소유격 + 복수형'으로 말해요.
    - id: s-3513-09
      speaker: Operator
      english: Did he hit his head when he fell?
      korean: 떨어질 때 머리를 부딪치셨나요?
    - id: s-3513-10
      speaker: Diego
      english: I don't know. I only heard the noise.
      korean: 모르겠어요. 소리만 들었어요.
    - id: s-3513-11
      speaker: Diego
      english: Should I help him sit up?
      korean: 일으켜 앉혀 드릴까요?
    - id: s-3513-12
      speaker: Operator
      english: No, please don't move him.
      korean: 아니요, 움직이게 하지 마세요.
    - id: s-3513-13
      speaker: Operator
      english: Just keep him warm and keep talking to him.
      korean: 몸을 따뜻하게 해 드리고 계속 말을 걸어 주세요.
      notes:
        - phrase: keep him warm
          meaning: 따뜻하게 해 주다
          explanation: "'keep + 사람 + 형용사'는 그 상태가 이어지게 한다는 뜻이에요."
    - id: s-3513-14
      speaker: Diego
      english: Okay, I'm putting my jacket over him.
      korean: 네, 제 재킷을 덮어 드리고 있어요.
    - id: s-3513-15
      speaker: Operator
      english: Good. Stay on the line until they arrive.
      korean: 잘하셨어요. 도착할 때까지 전화 끊지 마세요.
      notes:
        - phrase: Stay on the line
          meaning: 전화를 끊지 마세요
          explanation: line은 전화 연결을 뜻해요. 고객 센터에서도 자주 들어요.
    - id: s-3513-16
      speaker: Diego
      english: I can hear them now. They're on our street.
      korean: 이제 소리가 들려요. 저희 골목에 들어왔어요.

- id: d-3514
  level: A2
  topic: Health
  title: Four hundred steps to go
  voices: { Neil: male, Carmen: female }
  sentences:
    - id: s-3514-00
      speaker: Neil
      english: Why are you walking around the sofa?
      korean: 왜 소파 주위를 빙빙 돌아?
    - id: s-3514-01
      speaker: Carmen
      english: I need ten thousand steps before midnight.
      korean: 자정 전에 만 보를 채워야 돼.
      notes:
        - phrase: ten thousand steps
          meaning: 만 보
          explanation: 영어에는 '만' 단위가 없어서 천이 열 개라고 말해요.
    - id: s-3514-02
      speaker: Neil
      english: How many do you have so far?
      korean: 지금까지 몇 보 걸었는데?
      notes:
        - phrase: so far
          meaning: 지금까지
          explanation: 아직 진행 중인 일의 중간 결과를 말할 때 써요.
    - id: s-3514-03
      speaker: Carmen
      english: A lot. I only have four hundred to go.
      korean: 많이 걸었어. 400보밖에 안 남았어.
      notes:
        - phrase: to go
          meaning: 남은
          explanation: 숫자 뒤에 붙이면 목표까지 그만큼 남았다는 뜻이에요.
    - id: s-3514-04
      speaker: Neil
      english: Does your phone count them for you?
      korean: 휴대폰이 세어 주는 거야?
    - id: s-3514-05
      speaker: Carmen
      english: Yes, it counts every step I take.
      korean: 응, 걸을 때마다 다 세어 줘.
    - id: s-3514-06
      speaker: Neil
      english: You mean this phone, here on the table?
      korean: 여기 탁자 위에 있는 이 휴대폰 말이야?
    - id: s-3514-07
      speaker: Carmen
      english: Oh no. I walked twenty minutes for nothing!
      korean: 안 돼. 20분을 헛걸었잖아!
    - id: s-3514-08
      speaker: Neil
      english: Take it with you, and let's finish outside together.
      korean: 휴대폰 챙겨. 같이 밖에 나가서 마저 채우자.

- id: d-3515
  level: A2
  topic: Health
  title: Medicine from six years ago
  voices: { Pam: female, Eddie: male }
  sentences:
    - id: s-3515-00
      speaker: Pam
      english: Don't take those. They expired six years ago.
      korean: 그거 먹지 마. 사용 기한이 6년이나 지났어.
      notes:
        - phrase: expired
          meaning: 기한이 지났다
          explanation: 약과 음식뿐 아니라 여권이나 카드에도 써요.
    - id: s-3515-01
      speaker: Eddie
      english: But we only moved here four years ago.
      korean: 우리 여기 이사 온 지 4년밖에 안 됐는데.
    - id: s-3515-02
      speaker: Pam
      english: I know. You packed them and brought them along.
      korean: 그러니까. 자기가 그걸 싸서 들고 왔잖아.

- id: d-3516
  level: A2
  topic: Health
  title: The cast comes off
  voices: { Doctor: male, Riley: female }
  sentences:
    - id: s-3516-00
      speaker: Doctor
      english: Good news, your cast is coming off today.
      korean: 좋은 소식이에요, 오늘 깁스 풉니다.
      notes:
        - phrase: cast
          meaning: 깁스
          explanation: "'깁스'는 독일어에서 온 말이라 영어로는 통하지 않아요."
    - id: s-3516-01
      speaker: Riley
      english: Finally! Those were the longest six weeks ever.
      korean: 드디어요! 이렇게 긴 6주는 처음이었어요.
    - id: s-3516-02
      speaker: Riley
      english: Wait, are you going to use that machine?
      korean: 잠깐만요, 그 기계를 쓰실 거예요?
    - id: s-3516-03
      speaker: Doctor
      english: It's loud, but it won't hurt. Hold still.
      korean: 소리는 커도 안 아파요. 가만히 계세요.
      notes:
        - phrase: Hold still
          meaning: 가만히 있어요
          explanation: 여기서 still은 '아직'이 아니라 '움직이지 않는'이에요.
    - id: s-3516-04
      speaker: Riley
      english: Oh, my arm looks so thin and pale.
      korean: 어머, 팔이 너무 가늘고 하얘요.
    - id: s-3516-05
      speaker: Doctor
      english: It'll get stronger in a few weeks.
      korean: 몇 주 지나면 힘이 붙을 거예요.
    - id: s-3516-06
      speaker: Riley
      english: Can I play tennis this weekend?
      korean: 이번 주말에 테니스 쳐도 돼요?
    - id: s-3516-07
      speaker: Doctor
      english: Not yet. Take it easy for a month.
      korean: 아직 안 돼요. 한 달은 무리하지 마세요.
      notes:
        - phrase: Take it easy
          meaning: 무리하지 마세요
          explanation: 회복 중인 사람에게 자주 해요. 헤어질 때 인사로도 써요.
    - id: s-3516-08
      speaker: Riley
      english: Could I keep the cast? My friends signed it.
      korean: 깁스는 가져가도 돼요? 친구들이 사인해 줬거든요.
    - id: s-3516-09
      speaker: Doctor
      english: Sure, I'll put it in a bag for you.
      korean: 그럼요, 봉지에 담아 드릴게요.

- id: d-3517
  level: A2
  topic: Health
  title: Water in one ear
  voices: { Yuri: female, Ben: male }
  sentences:
    - id: s-3517-00
      speaker: Yuri
      english: I got water in my ear at the pool.
      korean: 수영장에서 귀에 물이 들어갔어.
    - id: s-3517-01
      speaker: Ben
      english: Try lying on your side for a minute.
      korean: 잠깐 옆으로 누워 있어 봐.
      notes:
        - phrase: Try lying
          meaning: 누워 봐
          explanation: try 뒤에 -ing를 쓰면 효과가 있는지 한번 해 보라는 뜻이에요.
    - id: s-3517-02
      speaker: Yuri
      english: Sorry, can you say that into my other ear?
      korean: 미안, 반대쪽 귀에 대고 말해 줄래?

- id: d-3518
  level: A2
  topic: Health
  title: Proof of snoring
  voices: { Irene: female, Gus: male }
  sentences:
    - id: s-3518-00
      speaker: Irene
      english: You snored again all last night.
      korean: 자기 어젯밤에도 내내 코 골았어.
      notes:
        - phrase: snored
          meaning: 코를 골았다
          explanation: snore 한 단어에 '코'의 뜻이 들어 있어서 nose는 넣지 않아요.
    - id: s-3518-01
      speaker: Gus
      english: That's impossible. I never snore.
      korean: 말도 안 돼. 난 코 안 골아.
    - id: s-3518-02
      speaker: Irene
      english: I knew you'd say that, so I recorded it.
      korean: 그럴 줄 알고 녹음해 놨지.
    - id: s-3518-03
      speaker: Gus
      english: That sounds like a truck. Is that really me?
      korean: 트럭 소리 같은데. 이게 진짜 나야?
    - id: s-3518-04
      speaker: Irene
      english: Yes, and listen to this quiet part.
      korean: 응, 그리고 이 조용한 부분 들어 봐.
    - id: s-3518-05
      speaker: Irene
      english: You stopped breathing for about ten seconds.
      korean: 10초쯤 숨을 안 쉬었어.
    - id: s-3518-06
      speaker: Gus
      english: Okay, that's kind of scary.
      korean: 어, 그건 좀 무섭다.
      notes:
        - phrase: kind of
          meaning: 좀, 약간
          explanation: 말을 약하게 만들어 줘요. 빠르게는 '카인다'처럼 들려요.
    - id: s-3518-07
      speaker: Irene
      english: Maybe that's why you're always tired.
      korean: 그래서 늘 피곤한 걸지도 몰라.
    - id: s-3518-08
      speaker: Gus
      english: Send it to me, and I'll play it for the doctor.
      korean: 나한테 보내 줘. 의사 선생님한테 들려드릴게.
      notes:
        - phrase: play it
          meaning: 그것을 틀다
          explanation: 녹음이나 영상을 재생하는 것도 play예요.

- id: d-3519
  level: A2
  topic: Health
  title: Carsick in the back seat
  voices: { Toby: male, Anna: female, Malik: male-2 }
  sentences:
    - id: s-3519-00
      speaker: Anna
      english: Toby, you're very quiet back there.
      korean: 토비, 뒤에서 왜 그렇게 조용해?
    - id: s-3519-01
      speaker: Toby
      english: I think I'm getting carsick.
      korean: 나 멀미하는 것 같아.
      notes:
        - phrase: carsick
          meaning: 차멀미가 나는
          explanation: 뱃멀미는 seasick, 비행기 멀미는 airsick이에요.
    - id: s-3519-02
      speaker: Malik
      english: Were you looking at your phone again?
      korean: 또 휴대폰 보고 있었어?
    - id: s-3519-03
      speaker: Toby
      english: Only for a few minutes. Can we pull over?
      korean: 몇 분밖에 안 봤어. 차 좀 세우면 안 돼?
      notes:
        - phrase: pull over
          meaning: 길가에 차를 대다
          explanation: 달리던 차를 잠깐 옆으로 빼서 세우는 거예요. 주차는 park예요.
    - id: s-3519-04
      speaker: Anna
      english: Hang on, there's a gas station just ahead.
      korean: 조금만 참아, 바로 앞에 주유소 있어.
    - id: s-3519-05
      speaker: Malik
      english: Open the window and look at the mountains.
      korean: 창문 열고 먼 산을 봐.
    - id: s-3519-06
      speaker: Toby
      english: The fresh air is helping a little.
      korean: 바람 쐬니까 좀 낫다.
      notes:
        - phrase: fresh air
          meaning: 바깥 공기
          explanation: "'바람 쐬다'는 wind가 아니라 get some fresh air라고 해요."
    - id: s-3519-07
      speaker: Malik
      english: You can have the front seat after we stop.
      korean: 차 세우고 나면 네가 앞자리에 앉아.
    - id: s-3519-08
      speaker: Anna
      english: And I'll keep your phone until we get there.
      korean: 그리고 휴대폰은 도착할 때까지 내가 갖고 있을게.

- id: d-3520
  level: A2
  topic: Health
  title: Visiting hours are over
  voices: { Nurse: male, Celia: female }
  sentences:
    - id: s-3520-00
      speaker: Nurse
      english: I'm sorry, but visiting hours ended at eight.
      korean: 죄송하지만 면회 시간은 여덟 시에 끝났어요.
      notes:
        - phrase: visiting hours
          meaning: 면회 시간
          explanation: 정해진 운영 시간은 time이 아니라 hours로 말해요.
    - id: s-3520-01
      speaker: Celia
      english: Could I stay until my mother falls asleep?
      korean: 어머니가 잠드실 때까지만 있으면 안 될까요?
    - id: s-3520-02
      speaker: Nurse
      english: Well, I'm going to check the other rooms first.
      korean: 음, 저는 다른 병실부터 돌고 올게요.
    - id: s-3520-03
      speaker: Nurse
      english: And I walk very, very slowly.
      korean: 그리고 제가 걸음이 아주아주 느리답니다.

- id: d-3521
  level: A2
  topic: Health
  title: A splinter from the bench
  voices: { Kyle: male, Mom: female }
  sentences:
    - id: s-3521-00
      speaker: Kyle
      english: Mom, there's something in my finger.
      korean: 엄마, 손가락에 뭐가 박혔어요.
    - id: s-3521-01
      speaker: Mom
      english: Come into the light and let me take a look.
      korean: 밝은 데로 와 봐, 엄마가 한번 볼게.
      notes:
        - phrase: take a look
          meaning: 한번 살펴보다
          explanation: 문제가 있는지 확인하려고 볼 때 써요.
    - id: s-3521-02
      speaker: Mom
      english: It's a splinter from that old bench.
      korean: 저 낡은 벤치에서 가시가 박혔구나.
      notes:
        - phrase: splinter
          meaning: (나무) 가시
          explanation: 살에 박힌 나뭇조각이에요. 장미 가시는 thorn, 생선 가시는 bone이에요.
    - id: s-3521-03
      speaker: Kyle
      english: Can't we just leave it there?
      korean: 그냥 놔두면 안 돼요?
    - id: s-3521-04
      speaker: Mom
      english: No, it'll hurt more tomorrow.
      korean: 안 돼, 내일이면 더 아파.
    - id: s-3521-05
      speaker: Kyle
      english: Okay, but count to three first.
      korean: 알았어요, 대신 먼저 셋까지 세 주세요.
    - id: s-3521-06
      speaker: Mom
      english: One, two, and it's out.
      korean: 하나, 둘, 자 빠졌다.
    - id: s-3521-07
      speaker: Kyle
      english: That's not fair! You didn't say three!
      korean: 반칙이에요! 셋은 안 셌잖아요!
      notes:
        - phrase: That's not fair
          meaning: 그런 게 어디 있어요
          explanation: 억울하거나 약속과 다를 때 따지는 말이에요.

- id: d-3522
  level: A2
  topic: Health
  title: A week without soda
  voices: { Dion: male, Heather: female }
  sentences:
    - id: s-3522-00
      speaker: Dion
      english: I gave up soda last Monday.
      korean: 나 지난 월요일에 탄산음료 끊었어.
      notes:
        - phrase: gave up
          meaning: 끊었다
          explanation: "'포기하다' 말고도 즐기던 음식이나 습관을 끊는다는 뜻이 있어요."
    - id: s-3522-01
      speaker: Heather
      english: You? You used to drink four cans a day!
      spoken: You? You yoost to drink four cans a day!
      korean: 네가? 하루에 네 캔씩 마셨잖아!
      notes:
        - phrase: used to
          meaning: 예전에는 ~했다
          explanation: 지금은 하지 않는 옛 습관이에요. '유스투'로 읽어요.
    - id: s-3522-02
      speaker: Dion
      english: My doctor showed me how much sugar that is.
      korean: 의사 선생님이 그게 설탕이 얼마만큼인지 보여 주셨거든.
    - id: s-3522-03
      speaker: Dion
      english: It almost filled a coffee cup.
      korean: 커피잔이 거의 꽉 차더라.
    - id: s-3522-04
      speaker: Heather
      english: Was it hard to stop?
      korean: 끊기 힘들었어?
    - id: s-3522-05
      speaker: Dion
      english: The first three days were terrible.
      korean: 처음 사흘은 끔찍했지.
    - id: s-3522-06
      speaker: Dion
      english: But now I'm sleeping much better.
      korean: 그런데 이제 잠을 훨씬 잘 자.
    - id: s-3522-07
      speaker: Heather
      english: So what do you drink instead?
      korean: 그럼 대신 뭘 마셔?
    - id: s-3522-08
      speaker: Dion
      english: Sparkling water with a little lemon in it.
      korean: 레몬을 조금 넣은 탄산수.
      notes:
        - phrase: Sparkling water
          meaning: 탄산수
          explanation: 탄산이 없는 물은 식당에서 still water라고 해요.

- id: d-3523
  level: A2
  topic: Health
  title: Stung by a bee
  voices: { Farah: female, Ranger: male }
  sentences:
    - id: s-3523-00
      speaker: Farah
      english: Excuse me, a bee just stung my arm.
      korean: 저기요, 방금 벌에 팔을 쏘였어요.
      notes:
        - phrase: stung
          meaning: 쏘았다
          explanation: sting의 과거형이에요. 벌은 sting, 모기는 bite를 써요.
    - id: s-3523-01
      speaker: Ranger
      english: Are you having any trouble breathing?
      korean: 숨 쉬기 힘들지는 않으세요?
      notes:
        - phrase: trouble breathing
          meaning: 호흡 곤란
          explanation: have trouble 뒤에는 to부정사가 아니라 -ing가 와요.
    - id: s-3523-02
      speaker: Farah
      english: No, it just hurts a lot.
      korean: 아니요, 그냥 많이 아프기만 해요.
    - id: s-3523-03
      speaker: Ranger
      english: Did this ever happen to you before?
      korean: 전에도 쏘인 적 있으세요?
    - id: s-3523-04
      speaker: Farah
      english: Once, when I was a kid, and I was fine.
      korean: 어릴 때 한 번요, 그땐 괜찮았어요.
    - id: s-3523-05
      speaker: Ranger
      english: Good. I'll clean it and get you some ice.
      korean: 다행이네요. 소독하고 얼음 갖다드릴게요.
    - id: s-3523-06
      speaker: Ranger
      english: Stay here for half an hour, just in case.
      korean: 혹시 모르니까 30분은 여기 계세요.
      notes:
        - phrase: just in case
          meaning: 혹시 모르니까
          explanation: 만일에 대비한다는 뜻으로 문장 끝에 자주 붙여요.
    - id: s-3523-07
      speaker: Farah
      english: Okay, I'll tell you if it gets worse.
      korean: 네, 심해지면 말씀드릴게요.

- id: d-3524
  level: A2
  topic: Health
  title: Trying contact lenses
  voices: { Doctor: female, Wes: male }
  sentences:
    - id: s-3524-00
      speaker: Doctor
      english: So, why do you want to try contacts?
      korean: 렌즈는 왜 껴 보려고 하세요?
      notes:
        - phrase: contacts
          meaning: 콘택트렌즈
          explanation: 미국에서는 lens보다 contacts로 줄여 말하는 일이 많아요.
    - id: s-3524-01
      speaker: Wes
      english: I broke my glasses twice playing soccer.
      korean: 축구하다가 안경을 두 번 부러뜨렸거든요.
    - id: s-3524-02
      speaker: Doctor
      english: That's a good reason. Wash your hands first.
      korean: 그럴 만하네요. 먼저 손을 씻으세요.
    - id: s-3524-03
      speaker: Doctor
      english: Now put one on the tip of your finger.
      korean: 이제 하나를 손가락 끝에 올리세요.
    - id: s-3524-04
      speaker: Wes
      english: It's much softer than I expected.
      korean: 생각보다 훨씬 말랑하네요.
    - id: s-3524-05
      speaker: Doctor
      english: Hold your eye open and look up.
      korean: 눈을 벌려 잡고 위를 보세요.
    - id: s-3524-06
      speaker: Wes
      english: Sorry, my eye keeps closing.
      korean: 죄송해요, 눈이 자꾸 감겨요.
      notes:
        - phrase: keeps closing
          meaning: 자꾸 감긴다
          explanation: keep 뒤에 -ing를 쓰면 같은 일이 되풀이된다는 뜻이에요.
    - id: s-3524-07
      speaker: Doctor
      english: That happens to everyone at first.
      korean: 처음엔 누구나 그래요.
      notes:
        - phrase: at first
          meaning: 처음에는
          explanation: 나중에는 달라진다는 느낌이 있어요. 순서를 말하는 first와 달라요.
    - id: s-3524-08
      speaker: Wes
      english: Can it get lost behind my eye?
      korean: 렌즈가 눈 뒤로 넘어갈 수도 있나요?
    - id: s-3524-09
      speaker: Doctor
      english: No, that's not possible. Give it another try.
      korean: 아니요, 그럴 수는 없어요. 다시 한번 해 보세요.
      notes:
        - phrase: Give it another try
          meaning: 다시 한번 해 봐요
          explanation: 실패한 사람을 격려할 때 써요. 여기서 try는 명사예요.
    - id: s-3524-10
      speaker: Wes
      english: I think it's in! I can read that poster!
      korean: 들어간 것 같아요! 저 포스터 글씨가 보여요!
    - id: s-3524-11
      speaker: Doctor
      english: Great. Wear them for only four hours today.
      korean: 잘하셨어요. 오늘은 네 시간만 끼세요.
    - id: s-3524-12
      speaker: Wes
      english: Is it okay to sleep in them?
      korean: 낀 채로 자도 되나요?
      notes:
        - phrase: sleep in them
          meaning: 낀 채로 자다
          explanation: 몸에 착용한 상태는 in으로 나타내요. 옷에도 똑같이 써요.
    - id: s-3524-13
      speaker: Doctor
      english: No, always take them out before bed.
      korean: 아니요, 자기 전에는 꼭 빼세요.
      notes:
        - phrase: take them out
          meaning: (렌즈를) 빼다
          explanation: 안경은 take off, 눈 안에 넣는 렌즈는 take out이에요.
    - id: s-3524-14
      speaker: Wes
      english: Wait, I have to touch my eye again?
      korean: 잠깐만요, 눈을 또 만져야 돼요?
    - id: s-3524-15
      speaker: Doctor
      english: Yes, that's our next lesson.
      korean: 네, 그게 다음에 배울 거예요.
    - id: s-3524-16
      speaker: Wes
      english: All right, please show me slowly.
      korean: 알겠어요, 천천히 보여 주세요.

- id: d-3525
  level: A2
  topic: Health
  title: Dry winter lips
  voices: { Seth: male, Dami: female }
  sentences:
    - id: s-3525-00
      speaker: Seth
      english: My lips are so dry that it hurts to smile.
      korean: 입술이 너무 터서 웃으면 아파.
    - id: s-3525-01
      speaker: Dami
      english: Here, I have an extra lip balm.
      korean: 자, 나 립밤 하나 남는 거 있어.
      notes:
        - phrase: lip balm
          meaning: 립밤
          explanation: balm의 l은 보통 소리 내지 않아요.
    - id: s-3525-02
      speaker: Seth
      english: Thanks. Why are you laughing?
      korean: 고마워. 왜 웃어?
    - id: s-3525-03
      speaker: Dami
      english: I forgot that one was pink.
      korean: 그거 분홍색인 걸 깜빡했어.

- id: d-3526
  level: A2
  topic: Health
  title: A baby at four in the morning
  voices: { Tyler: male, Mom: female }
  sentences:
    - id: s-3526-00
      speaker: Tyler
      english: Mom, wake up. You're a grandmother!
      korean: 엄마, 일어나세요. 할머니 되셨어요!
    - id: s-3526-01
      speaker: Mom
      english: Already? The baby wasn't due until next week!
      korean: 벌써? 예정일은 다음 주였잖아!
      notes:
        - phrase: due
          meaning: 출산 예정인
          explanation: 출산 예정일은 due date라고 해요. 과제 마감일에도 같은 말을 써요.
    - id: s-3526-02
      speaker: Tyler
      english: She was born about an hour ago.
      korean: 한 시간쯤 전에 태어났어요.
    - id: s-3526-03
      speaker: Mom
      english: How's Megan? Did everything go well?
      korean: 메건은 어떠니? 다 잘됐어?
      notes:
        - phrase: go well
          meaning: 잘되다
          explanation: 수술, 시험, 면접이 순조로웠는지 물을 때도 써요.
    - id: s-3526-04
      speaker: Tyler
      english: She's very tired, but they're both healthy.
      korean: 많이 지쳤지만 둘 다 건강해요.
    - id: s-3526-05
      speaker: Mom
      english: How much does the baby weigh?
      korean: 아기 몸무게는 얼마니?
      notes:
        - phrase: weigh
          meaning: 무게가 ~이다
          explanation: 명사는 weight, 동사는 weigh예요. 발음은 way와 같아요.
    - id: s-3526-06
      speaker: Tyler
      english: Seven pounds, and she has lots of hair.
      korean: 7파운드요. 머리숱도 많아요.
    - id: s-3526-07
      speaker: Mom
      english: You did, too. Are you crying?
      korean: 너도 그랬어. 너 우니?
    - id: s-3526-08
      speaker: Tyler
      english: A little more than the baby.
      korean: 아기보다 조금 더 울어요.
    - id: s-3526-09
      speaker: Mom
      english: I'll be there as soon as the sun's up.
      korean: 날 밝는 대로 갈게.

- id: d-3527
  level: A2
  topic: Health
  title: Too much pressure
  voices: { Therapist: male, Olga: female }
  sentences:
    - id: s-3527-00
      speaker: Therapist
      english: Your shoulders are as hard as rocks.
      korean: 어깨가 돌처럼 딱딱하네요.
    - id: s-3527-01
      speaker: Olga
      english: I carry my two-year-old everywhere.
      korean: 두 살짜리 애를 어디든 안고 다니거든요.
    - id: s-3527-02
      speaker: Therapist
      english: That explains it. How's the pressure?
      korean: 어쩐지요. 세기는 어떠세요?
      notes:
        - phrase: That explains it
          meaning: 어쩐지, 그래서였군요
          explanation: 이유를 듣고 궁금증이 풀렸을 때 하는 말이에요.
    - id: s-3527-03
      speaker: Olga
      english: Could you be a little more gentle?
      korean: 조금만 더 살살 해 주시겠어요?
      notes:
        - phrase: a little more gentle
          meaning: 조금 더 살살
          explanation: 마사지나 치료가 아플 때는 weak가 아니라 gentle로 부탁해요.
    - id: s-3527-04
      speaker: Therapist
      english: Of course. Is this any better?
      korean: 그럼요. 이러면 좀 나으세요?
    - id: s-3527-05
      speaker: Olga
      english: Much better. Yes, that's the spot.
      korean: 훨씬 나아요. 네, 바로 거기예요.
      notes:
        - phrase: that's the spot
          meaning: 바로 거기예요
          explanation: 마사지가 '시원하다'고 할 때 cool 대신 쓰는 말이에요.
    - id: s-3527-06
      speaker: Therapist
      english: Try carrying him on the other side sometimes.
      korean: 가끔은 반대쪽으로도 안아 보세요.
    - id: s-3527-07
      speaker: Olga
      english: I will, and I'll come back next month.
      korean: 그럴게요, 그리고 다음 달에 또 올게요.

- id: d-3528
  level: A2
  topic: Health
  title: Missing with the eye drops
  voices: { Vince: male, Aiko: female }
  sentences:
    - id: s-3528-00
      speaker: Vince
      english: Could you help me with these eye drops?
      korean: 이 안약 넣는 것 좀 도와줄래?
      notes:
        - phrase: eye drops
          meaning: 안약
          explanation: 방울로 떨어뜨리는 약이라 drops라고 해요. 넣는 것은 put in이에요.
    - id: s-3528-01
      speaker: Aiko
      english: Sure. Why is your whole face wet?
      korean: 그래. 얼굴은 왜 다 젖었어?
    - id: s-3528-02
      speaker: Vince
      english: I tried five times and missed every time.
      korean: 다섯 번 해 봤는데 다 빗나갔어.
    - id: s-3528-03
      speaker: Aiko
      english: Sit down and look at the ceiling.
      korean: 앉아서 천장 봐.

- id: d-3529
  level: A2
  topic: Health
  title: A note for work
  voices: { Monica: female, Doctor: male }
  sentences:
    - id: s-3529-00
      speaker: Doctor
      english: The test shows that you have the flu.
      korean: 검사 결과 독감이네요.
      notes:
        - phrase: the flu
          meaning: 독감
          explanation: 감기는 a cold지만 독감에는 보통 the를 붙여요.
    - id: s-3529-01
      speaker: Monica
      english: Can I go back to work tomorrow?
      korean: 내일 출근해도 될까요?
    - id: s-3529-02
      speaker: Doctor
      english: No, you could give it to other people.
      korean: 안 돼요, 다른 사람에게 옮길 수 있어요.
      notes:
        - phrase: give it to
          meaning: ~에게 옮기다
          explanation: 병을 옮기는 것은 give, 옮는 것은 get이나 catch예요.
    - id: s-3529-03
      speaker: Monica
      english: But the bakery is so busy this week.
      korean: 이번 주에 빵집이 정말 바쁜데요.
    - id: s-3529-04
      speaker: Doctor
      english: Nobody wants the flu with their bread.
      korean: 빵에 독감까지 얹어 받고 싶은 사람은 없죠.
    - id: s-3529-05
      speaker: Doctor
      english: Stay home until Monday, at least.
      korean: 적어도 월요일까지는 집에 계세요.
    - id: s-3529-06
      speaker: Monica
      english: Then could I get a doctor's note?
      korean: 그럼 진단서 좀 받을 수 있을까요?
      notes:
        - phrase: a doctor's note
          meaning: 진단서, 진료 확인서
          explanation: 결근이나 결석 사유로 내는 간단한 확인서를 말해요.
    - id: s-3529-07
      speaker: Doctor
      english: Sure, you can pick it up at the front desk.
      korean: 네, 접수처에서 받아 가세요.

- id: d-3530
  level: A2
  topic: Health
  title: Shaky hands before noon
  voices: { Reggie: male, Lucy: female }
  sentences:
    - id: s-3530-00
      speaker: Reggie
      english: Lucy, your hands are shaking. Are you all right?
      korean: 루시 씨, 손이 떨리네요. 괜찮아요?
    - id: s-3530-01
      speaker: Lucy
      english: I just feel a little weak.
      korean: 그냥 기운이 좀 없어요.
      notes:
        - phrase: feel a little weak
          meaning: 기운이 좀 없다
          explanation: "'힘이 없다'를 no power로 옮기지 않고 weak를 써요."
    - id: s-3530-02
      speaker: Reggie
      english: What did you have for breakfast?
      korean: 아침에 뭐 먹었어요?
    - id: s-3530-03
      speaker: Lucy
      english: I skipped it because I woke up late.
      korean: 늦게 일어나서 걸렀어요.
      notes:
        - phrase: skipped
          meaning: 걸렀다
          explanation: 끼니나 수업처럼 늘 하던 것을 빼먹을 때 써요.
    - id: s-3530-04
      speaker: Lucy
      english: Actually, I didn't have dinner, either.
      korean: 그러고 보니 어제 저녁도 안 먹었네요.
    - id: s-3530-05
      speaker: Reggie
      english: No wonder! Sit down and eat this banana.
      korean: 그러니 그렇죠! 앉아서 이 바나나 먹어요.
      notes:
        - phrase: No wonder
          meaning: 그럴 만도 하네
          explanation: 이유를 알고 보니 놀랍지 않다는 뜻이에요.
    - id: s-3530-06
      speaker: Lucy
      english: But I have a call in five minutes.
      korean: 5분 뒤에 통화가 있는데요.
    - id: s-3530-07
      speaker: Reggie
      english: I'll take the call for you. You need to eat.
      korean: 통화는 제가 대신 할게요. 뭘 좀 먹어야 해요.

- id: d-3531
  level: A2
  topic: Health
  title: Stop the treadmill
  voices: { Earl: male, Trainer: female }
  sentences:
    - id: s-3531-00
      speaker: Earl
      english: Excuse me, how do I slow this treadmill down?
      korean: 저기요, 이 러닝머신 속도 어떻게 줄여요?
      notes:
        - phrase: treadmill
          meaning: 러닝머신
          explanation: 미국에서는 running machine이라고 거의 하지 않아요.
    - id: s-3531-01
      speaker: Trainer
      english: Press the blue button on the left.
      korean: 왼쪽에 있는 파란 버튼을 누르세요.
    - id: s-3531-02
      speaker: Trainer
      english: You were running really well, though!
      korean: 그런데 정말 잘 뛰시던데요!
    - id: s-3531-03
      speaker: Earl
      english: I only wanted to walk and watch the news.
      korean: 저는 그냥 걸으면서 뉴스나 보려던 거였어요.
