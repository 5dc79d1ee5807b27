- id: d-3900
  level: A2
  topic: Home
  title: A dripping faucet
  voices: { Gary: male, Plumber: female }
  sentences:
    - id: s-3900-00
      speaker: Gary
      english: Thanks for coming. The kitchen faucet is leaking.
      korean: 와 주셔서 감사해요. 부엌 수도꼭지에서 물이 새요.
      notes:
        - phrase: is leaking
          meaning: 새고 있다
          explanation: 물 대신 새는 물건을 주어로 삼을 수 있어요. 지붕이나 파이프에도 써요.
    - id: s-3900-01
      speaker: Plumber
      english: When did you first notice it?
      korean: 언제 처음 아셨어요?
    - id: s-3900-02
      speaker: Gary
      english: Last week, but it was much slower then.
      korean: 지난주에요. 그땐 훨씬 천천히 떨어졌어요.
    - id: s-3900-03
      speaker: Plumber
      english: Did someone try to fix it with tape?
      korean: 누가 테이프로 고치려고 하셨나요?
    - id: s-3900-04
      speaker: Gary
      english: That was me. It looked easy in the video.
      korean: 저예요. 영상에서는 쉬워 보였거든요.
    - id: s-3900-05
      speaker: Plumber
      english: Well, this little rubber ring is worn out.
      korean: 음, 이 작은 고무링이 다 닳았네요.
      notes:
        - phrase: worn out
          meaning: 닳아서 못 쓰는
          explanation: 오래 쓴 부품이나 신발에 써요. 사람에게 쓰면 녹초가 됐다는 뜻이에요.
    - id: s-3900-06
      speaker: Gary
      english: Do I need to buy a new faucet?
      korean: 수도꼭지를 새로 사야 하나요?
    - id: s-3900-07
      speaker: Plumber
      english: No, I have the part in my truck.
      korean: 아니요, 부품이 제 트럭에 있어요.
      notes:
        - phrase: the part
          meaning: 부품
          explanation: 기계 이야기에서 part는 '부분'이 아니라 '부품'이에요.
    - id: s-3900-08
      speaker: Plumber
      english: Watch me, and you can do it yourself next time.
      korean: 하는 걸 봐 두시면 다음엔 직접 하실 수 있어요.

- id: d-3901
  level: A2
  topic: Home
  title: No foil in the microwave
  voices: { Tasha: female, Lou: male }
  sentences:
    - id: s-3901-00
      speaker: Tasha
      english: Stop, you can't put foil in the microwave!
      korean: 잠깐, 전자레인지에 포일 넣으면 안 돼!
      notes:
        - phrase: microwave
          meaning: 전자레인지
          explanation: range라고 하면 가스레인지로 알아들어요. 데운다는 동사로도 써요.
    - id: s-3901-01
      speaker: Lou
      english: Oh, so that's what happened to our old one.
      korean: 아, 예전 게 그래서 고장 났던 거구나.

- id: d-3902
  level: A2
  topic: Home
  title: Looking at a studio
  voices: { Agent: male, Seoyeon: female }
  sentences:
    - id: s-3902-00
      speaker: Agent
      english: This is the studio I told you about.
      korean: 여기가 말씀드린 원룸입니다.
      notes:
        - phrase: studio
          meaning: 원룸
          explanation: one room은 콩글리시예요. 침실이 따로 하나 있으면 one-bedroom이에요.
    - id: s-3902-01
      speaker: Seoyeon
      english: It looked bigger in the pictures.
      korean: 사진에서는 더 커 보였는데요.
    - id: s-3902-02
      speaker: Agent
      english: They always do, but look at this view.
      korean: 원래 다 그렇죠. 그래도 이 전망 좀 보세요.
    - id: s-3902-03
      speaker: Seoyeon
      english: Oh, you can see the river from here!
      korean: 와, 여기서 강이 보이네요!
    - id: s-3902-04
      speaker: Seoyeon
      english: Does it come with the furniture?
      korean: 가구도 포함인가요?
      notes:
        - phrase: come with
          meaning: ~이 딸려 있다
          explanation: 집이나 상품에 기본으로 포함된 것을 물을 때 써요.
    - id: s-3902-05
      speaker: Agent
      english: The bed stays, but you'll need a table.
      korean: 침대는 그대로 있고, 식탁은 필요하실 거예요.
    - id: s-3902-06
      speaker: Seoyeon
      english: I don't see a washing machine anywhere.
      korean: 세탁기가 아무 데도 안 보이네요.
    - id: s-3902-07
      speaker: Agent
      english: There's a laundry room in the basement.
      korean: 지하에 세탁실이 있어요.
    - id: s-3902-08
      speaker: Seoyeon
      english: Okay. How much is the rent?
      korean: 그렇군요. 월세는 얼마예요?
    - id: s-3902-09
      speaker: Agent
      english: It's twelve hundred dollars a month.
      korean: 한 달에 1,200달러입니다.
      notes:
        - phrase: twelve hundred
          meaning: 1,200
          explanation: 미국에서는 네 자리 금액을 백 단위로 읽는 일이 많아요.
    - id: s-3902-10
      speaker: Seoyeon
      english: Are utilities included in that?
      korean: 거기에 공과금도 포함돼 있나요?
      notes:
        - phrase: utilities
          meaning: 공과금
          explanation: 전기, 가스, 수도를 묶어 부르는 말이에요.
    - id: s-3902-11
      speaker: Agent
      english: Water is, but you pay for electricity.
      korean: 수도는 포함이고 전기는 따로 내셔야 해요.
    - id: s-3902-12
      speaker: Seoyeon
      english: What's that smell? Is somebody baking?
      korean: 이게 무슨 냄새죠? 누가 빵을 굽나요?
    - id: s-3902-13
      speaker: Agent
      english: There's a bakery downstairs. It opens at five.
      korean: 아래층에 빵집이 있어요. 다섯 시에 열어요.
    - id: s-3902-14
      speaker: Seoyeon
      english: That's fine, I get up early anyway.
      korean: 괜찮아요, 어차피 일찍 일어나거든요.
    - id: s-3902-15
      speaker: Seoyeon
      english: How soon could I move in?
      korean: 빠르면 언제 들어올 수 있어요?
      notes:
        - phrase: move in
          meaning: 입주하다
          explanation: 이사 들어오는 것은 move in, 나가는 것은 move out이에요.
    - id: s-3902-16
      speaker: Agent
      english: It'll be ready on the first of May.
      korean: 5월 1일이면 준비됩니다.
    - id: s-3902-17
      speaker: Seoyeon
      english: Then I'd like to apply today.
      korean: 그럼 오늘 신청하고 싶어요.

- id: d-3903
  level: A2
  topic: Home
  title: Locked out in socks
  voices: { Elliot: male, Neighbor: female }
  sentences:
    - id: s-3903-00
      speaker: Neighbor
      english: Why are you sitting in the hall?
      korean: 왜 복도에 앉아 계세요?
    - id: s-3903-01
      speaker: Elliot
      english: I locked myself out of my apartment.
      korean: 열쇠를 안에 두고 나왔는데 문이 잠겼어요.
      notes:
        - phrase: locked myself out
          meaning: 문이 잠겨 못 들어가게 됐다
          explanation: 열쇠를 안에 둔 채 문이 잠긴 상황을 한마디로 말해요. 차에도 써요.
    - id: s-3903-02
      speaker: Elliot
      english: I came out for the mail, and the door closed.
      korean: 우편물 가지러 나왔는데 문이 닫혀 버렸어요.
    - id: s-3903-03
      speaker: Neighbor
      english: Does anyone have a spare key?
      korean: 여분 열쇠를 가진 사람이 있나요?
      notes:
        - phrase: a spare key
          meaning: 여분 열쇠
          explanation: spare는 만일을 위해 따로 둔 것을 말해요.
    - id: s-3903-04
      speaker: Elliot
      english: My sister does, but my phone's inside, too.
      korean: 누나한테 있는데 휴대폰도 안에 있어요.
    - id: s-3903-05
      speaker: Neighbor
      english: You can use mine. What's her number?
      korean: 제 걸 쓰세요. 번호가 뭐예요?
    - id: s-3903-06
      speaker: Elliot
      english: I have no idea. I just press her name.
      korean: 전혀 몰라요. 그냥 이름만 누르거든요.
    - id: s-3903-07
      speaker: Neighbor
      english: Then I'll call the building manager for you.
      korean: 그럼 제가 관리인한테 전화해 드릴게요.
    - id: s-3903-08
      speaker: Neighbor
      english: Why don't you wait at my place?
      korean: 저희 집에서 기다리시지 그래요?
      notes:
        - phrase: my place
          meaning: 우리 집
          explanation: 집의 종류와 상관없이 사는 곳을 편하게 부르는 말이에요.

- id: d-3904
  level: A2
  topic: Home
  title: The night the power went out
  voices: { Marisol: female, Dad: male, Nico: male-2 }
  sentences:
    - id: s-3904-00
      speaker: Nico
      english: Hey, who turned off my game?
      korean: 어, 누가 내 게임 껐어?
    - id: s-3904-01
      speaker: Marisol
      english: Nobody did. The power went out.
      korean: 아무도 안 껐어. 정전이야.
      notes:
        - phrase: went out
          meaning: (전기가) 나갔다
          explanation: 우리말처럼 전기나 불이 '나갔다'고 해요.
    - id: s-3904-02
      speaker: Dad
      english: The whole street is dark, so it's the storm.
      korean: 동네 전체가 깜깜한 걸 보니 폭풍 때문이구나.
    - id: s-3904-03
      speaker: Dad
      english: Does anyone know where the flashlight is?
      korean: 손전등 어디 있는지 아는 사람?
      notes:
        - phrase: flashlight
          meaning: 손전등
          explanation: flash라고만 하면 카메라 플래시로 알아들어요.
    - id: s-3904-04
      speaker: Marisol
      english: I found it, but the batteries are dead.
      korean: 찾았는데 건전지가 다 됐어요.
      notes:
        - phrase: dead
          meaning: 다 닳은, 방전된
          explanation: 건전지뿐 아니라 배터리가 나간 휴대폰에도 써요.
    - id: s-3904-05
      speaker: Dad
      english: Then we'll use the birthday candles.
      korean: 그럼 생일 초를 쓰자.
    - id: s-3904-06
      speaker: Nico
      english: What are we going to do all night?
      korean: 밤새 뭐 해요?
    - id: s-3904-07
      speaker: Marisol
      english: Well, the ice cream is going to melt.
      korean: 음, 아이스크림이 녹을 텐데요.
    - id: s-3904-08
      speaker: Dad
      english: You're right. Somebody get three spoons.
      korean: 그러네. 누가 숟가락 세 개 가져와라.
    - id: s-3904-09
      speaker: Nico
      english: I hope this happens again tomorrow.
      korean: 내일도 또 이랬으면 좋겠다.

- id: d-3905
  level: A2
  topic: Home
  title: A beep at three in the morning
  voices: { Renata: female, Cliff: male }
  sentences:
    - id: s-3905-00
      speaker: Renata
      english: Wake up. Something is beeping every minute.
      korean: 일어나 봐. 뭐가 1분마다 삑삑거려.
    - id: s-3905-01
      speaker: Cliff
      english: It's the smoke alarm. The battery is low.
      korean: 화재경보기야. 건전지가 거의 다 돼서 그래.
      notes:
        - phrase: smoke alarm
          meaning: 화재경보기
          explanation: 연기를 감지하는 가정용 장치로 smoke detector라고도 해요.
    - id: s-3905-02
      speaker: Renata
      english: Why does this never happen during the day?
      korean: 왜 낮에는 절대 안 이러는 거야?
    - id: s-3905-03
      speaker: Cliff
      english: I don't know, but I'll get a new one.
      korean: 모르지. 새 건전지 가져올게.

- id: d-3906
  level: A2
  topic: Home
  title: Three screws left over
  voices: { Kurt: male, Amara: female }
  sentences:
    - id: s-3906-00
      speaker: Kurt
      english: Look, I put the bookcase together by myself.
      korean: 봐, 책장을 나 혼자 조립했어.
      notes:
        - phrase: put the bookcase together
          meaning: 책장을 조립했다
          explanation: 조립은 put together, 분해는 take apart예요.
    - id: s-3906-01
      speaker: Amara
      english: That was quick. Did you follow the instructions?
      korean: 빠르네. 설명서대로 했어?
    - id: s-3906-02
      speaker: Kurt
      english: I looked at the picture on the box.
      korean: 상자에 있는 사진을 봤지.
    - id: s-3906-03
      speaker: Amara
      english: Then what are these three screws for?
      korean: 그럼 이 나사 세 개는 어디에 쓰는 거야?
    - id: s-3906-04
      speaker: Kurt
      english: They always give you a few extra ones.
      korean: 원래 몇 개씩 더 넣어 줘.
    - id: s-3906-05
      speaker: Amara
      english: Okay, let's try one small book.
      korean: 그래, 작은 책 하나만 올려 보자.
    - id: s-3906-06
      speaker: Kurt
      english: Wait, why is the whole thing moving?
      korean: 잠깐, 왜 통째로 흔들리지?
      notes:
        - phrase: the whole thing
          meaning: 전체, 통째
          explanation: 물건 이름을 다시 말하지 않고 그 전부를 가리켜요.
    - id: s-3906-07
      speaker: Amara
      english: I think we need to start over.
      korean: 처음부터 다시 해야 할 것 같아.
      notes:
        - phrase: start over
          meaning: 처음부터 다시 하다
          explanation: 여기서 over는 '다시'라는 뜻이에요.
    - id: s-3906-08
      speaker: Kurt
      english: All right. You read, and I'll build.
      spoken: All right. You reed, and I'll build.
      korean: 알았어. 자기가 읽어 줘, 내가 조립할게.

- id: d-3907
  level: A2
  topic: Home
  title: Which bin is which?
  voices: { Hyun: male, Marge: female }
  sentences:
    - id: s-3907-00
      speaker: Hyun
      english: Excuse me, which bin is for recycling?
      korean: 실례합니다, 어느 통이 재활용이에요?
    - id: s-3907-01
      speaker: Marge
      english: The blue one. Did you just move in?
      korean: 파란 거요. 새로 이사 오셨어요?
    - id: s-3907-02
      speaker: Hyun
      english: Yes, on Saturday. Do I separate cans and paper?
      spoken: Yes, on Saturday. Do I sepperate cans and paper?
      korean: 네, 토요일에요. 캔하고 종이는 분리하나요?
      notes:
        - phrase: separate
          meaning: 분리하다
          explanation: 동사일 때는 끝을 '레이트'로 또렷하게 읽어요.
    - id: s-3907-03
      speaker: Marge
      english: No, they all go in together here.
      korean: 아니요, 여기서는 다 같이 넣어요.
    - id: s-3907-04
      speaker: Marge
      english: Just rinse out the cans and bottles first.
      korean: 캔하고 병은 먼저 헹구기만 하세요.
      notes:
        - phrase: rinse out
          meaning: 속을 헹구다
          explanation: rinse는 물로 헹구는 거예요. 머리에 쓰는 '린스'는 conditioner예요.
    - id: s-3907-05
      speaker: Hyun
      english: And where should I put food waste?
      korean: 음식물 쓰레기는 어디에 버려요?
    - id: s-3907-06
      speaker: Marge
      english: That goes in with the regular trash.
      korean: 그건 일반 쓰레기랑 같이 버려요.
      notes:
        - phrase: regular trash
          meaning: 일반 쓰레기
          explanation: regular에는 '규칙적인' 말고 '보통의'라는 뜻도 있어요.
    - id: s-3907-07
      speaker: Hyun
      english: Really? In Korea, I'd get a fine for that.
      korean: 정말요? 한국에서 그러면 과태료를 내요.
    - id: s-3907-08
      speaker: Marge
      english: Well, my garden will take your vegetable scraps.
      korean: 그럼 채소 찌꺼기는 우리 텃밭에 주셔도 돼요.

- id: d-3908
  level: A2
  topic: Home
  title: Little feet upstairs
  voices: { Edgar: male, Naya: female }
  sentences:
    - id: s-3908-00
      speaker: Edgar
      english: Sorry to bother you. I live right below you.
      korean: 실례합니다. 바로 아랫집에 사는 사람이에요.
    - id: s-3908-01
      speaker: Naya
      english: Oh no, is this about the noise?
      korean: 어머, 소음 때문에 오셨어요?
      notes:
        - phrase: is this about
          meaning: ~ 때문인가요
          explanation: 상대가 찾아온 용건을 짐작해서 물을 때 써요.
    - id: s-3908-02
      speaker: Edgar
      english: Yes, I hear running early every morning.
      korean: 네, 매일 아침 일찍 뛰는 소리가 들려서요.
    - id: s-3908-03
      speaker: Naya
      english: That's my twins. They just turned four.
      korean: 저희 쌍둥이예요. 이제 막 네 살이 됐어요.
    - id: s-3908-04
      speaker: Edgar
      english: I don't mind it in the afternoon.
      korean: 오후에는 괜찮아요.
      notes:
        - phrase: don't mind
          meaning: 개의치 않다
          explanation: 좋아하는 건 아니지만 거슬리지도 않는다는 뜻이에요.
    - id: s-3908-05
      speaker: Edgar
      english: But I work late, so I sleep until eight.
      korean: 그런데 제가 늦게까지 일해서 여덟 시까지는 자거든요.
    - id: s-3908-06
      speaker: Naya
      english: I'm so sorry. I'll buy a thick rug today.
      korean: 정말 죄송해요. 오늘 두꺼운 러그를 살게요.
    - id: s-3908-07
      speaker: Naya
      english: Here's my number. Text me if it's still loud.
      korean: 제 번호예요. 그래도 시끄러우면 문자 주세요.
      notes:
        - phrase: Text me
          meaning: 문자 주세요
          explanation: text를 동사로 쓰면 send나 message가 필요 없어요.
    - id: s-3908-08
      speaker: Edgar
      english: I will. Tell them happy birthday from downstairs.
      korean: 그럴게요. 아랫집 아저씨가 생일 축하한다고 전해 주세요.

- id: d-3909
  level: A2
  topic: Home
  title: A sweater in the dryer
  voices: { Bridget: female, Sal: male }
  sentences:
    - id: s-3909-00
      speaker: Bridget
      english: Did you put my wool sweater in the dryer?
      korean: 내 울 스웨터 건조기에 넣었어?
    - id: s-3909-01
      speaker: Sal
      english: Yes, I was trying to help. Why?
      korean: 응, 도와주려고 그랬지. 왜?
    - id: s-3909-02
      speaker: Bridget
      english: It shrank, and now it would fit the cat.
      korean: 줄어서 이제 고양이한테나 맞겠어.
      notes:
        - phrase: shrank
          meaning: 줄어들었다
          explanation: shrink의 과거형이에요. 옷이 줄었을 때 reduce는 쓰지 않아요.
    - id: s-3909-03
      speaker: Sal
      english: I'm sorry. I'll read the label next time.
      korean: 미안해. 다음엔 라벨을 읽어 볼게.

- id: d-3910
  level: A2
  topic: Home
  title: While the neighbors are away
  voices: { Connie: female, Jamal: male }
  sentences:
    - id: s-3910-00
      speaker: Connie
      english: Could you do me a favor next week?
      korean: 다음 주에 부탁 하나 들어주실 수 있어요?
      notes:
        - phrase: do me a favor
          meaning: 부탁을 들어주다
          explanation: 용건을 말하기 전에 먼저 꺼내는 말이에요.
    - id: s-3910-01
      speaker: Connie
      english: We're going to be out of town for five days.
      korean: 저희가 닷새 동안 집을 비우거든요.
      notes:
        - phrase: out of town
          meaning: 다른 지역에 가 있는
          explanation: 여행이든 출장이든 사는 곳을 떠나 있을 때 써요.
    - id: s-3910-02
      speaker: Jamal
      english: Sure. Do you want me to get your mail?
      korean: 그럼요. 우편물 챙겨 드릴까요?
    - id: s-3910-03
      speaker: Connie
      english: Yes, and could you feed the fish, too?
      korean: 네, 그리고 물고기 밥도 주실 수 있을까요?
    - id: s-3910-04
      speaker: Jamal
      english: No problem. How much do they eat?
      korean: 문제없어요. 얼마나 먹어요?
    - id: s-3910-05
      speaker: Connie
      english: Just a little, even if they look hungry.
      korean: 배고파 보여도 조금만요.
    - id: s-3910-06
      speaker: Jamal
      english: Should I leave a light on at night?
      korean: 밤에 불을 하나 켜 둘까요?
      notes:
        - phrase: leave a light on
          meaning: 불을 켜 두다
          explanation: leave는 어떤 상태 그대로 둔다는 뜻이에요.
    - id: s-3910-07
      speaker: Connie
      english: Good idea. Then it'll look like we're home.
      korean: 좋은 생각이에요. 그럼 집에 사람이 있는 것처럼 보이겠네요.
    - id: s-3910-08
      speaker: Jamal
      english: Just bring me the key before you go.
      korean: 가시기 전에 열쇠만 갖다주세요.

- id: d-3911
  level: A2
  topic: Home
  title: Someone else's laundry
  voices: { Tiffany: female, Bruno: male }
  sentences:
    - id: s-3911-00
      speaker: Tiffany
      english: Excuse me, did you take my clothes out?
      korean: 저기요, 제 빨래 꺼내셨어요?
    - id: s-3911-01
      speaker: Bruno
      english: Yes, I put them in that basket.
      korean: 네, 저 바구니에 담아 뒀어요.
    - id: s-3911-02
      speaker: Tiffany
      english: I don't really like people touching my things.
      korean: 남이 제 물건 만지는 건 좀 싫은데요.
    - id: s-3911-03
      speaker: Bruno
      english: I understand, but I waited for forty minutes.
      korean: 이해해요. 그런데 40분을 기다렸어요.
    - id: s-3911-04
      speaker: Bruno
      english: And the other machine is out of order.
      korean: 다른 세탁기는 고장이고요.
      notes:
        - phrase: out of order
          meaning: 고장 난
          explanation: 여럿이 쓰는 기계나 시설에 주로 써요. 내 물건에는 broken을 써요.
    - id: s-3911-05
      speaker: Tiffany
      english: Was it that long? I lost track of time.
      korean: 그렇게 오래됐어요? 시간 가는 줄 몰랐네요.
      notes:
        - phrase: lost track of time
          meaning: 시간 가는 줄 몰랐다
          explanation: 다른 일에 빠져 늦었을 때 하는 흔한 해명이에요.
    - id: s-3911-06
      speaker: Bruno
      english: It happens. I set an alarm on my phone.
      korean: 그럴 수 있죠. 저는 휴대폰에 알람을 맞춰 둬요.
    - id: s-3911-07
      speaker: Tiffany
      english: I'll do that, too. Sorry I got upset.
      korean: 저도 그래야겠네요. 화내서 죄송해요.

- id: d-3912
  level: A2
  topic: Home
  title: A guest with a problem
  voices: { Warren: male, Keiko: female }
  sentences:
    - id: s-3912-00
      speaker: Warren
      english: This is embarrassing, but your toilet is clogged.
      korean: 민망한데, 너희 집 변기가 막혔어.
      notes:
        - phrase: clogged
          meaning: 막힌
          explanation: 변기나 배수구에 무언가 걸려 물이 안 내려갈 때 써요.
    - id: s-3912-01
      speaker: Keiko
      english: Don't worry, it happens all the time.
      korean: 걱정 마, 맨날 그래.
    - id: s-3912-02
      speaker: Keiko
      english: Just don't flush again, and I'll be right there.
      korean: 물만 다시 내리지 마. 금방 갈게.
      notes:
        - phrase: flush
          meaning: 변기 물을 내리다
          explanation: water를 붙이지 않고 이 한 단어로 말해요.
    - id: s-3912-03
      speaker: Warren
      english: It's a little late for that. Bring some towels.
      korean: 그러기엔 좀 늦었어. 수건 좀 가져와.

- id: d-3913
  level: A2
  topic: Home
  title: The movers are here
  voices: { Mover: male, Ximena: female, Todd: male-2 }
  sentences:
    - id: s-3913-00
      speaker: Mover
      english: Good morning. Is everything packed and ready?
      korean: 안녕하세요. 짐은 다 싸 두셨나요?
    - id: s-3913-01
      speaker: Ximena
      english: Almost. My husband is still doing the kitchen.
      korean: 거의요. 남편이 아직 부엌 짐을 싸고 있어요.
    - id: s-3913-02
      speaker: Mover
      english: Okay, we'll start with the big furniture.
      korean: 네, 큰 가구부터 시작할게요.
      notes:
        - phrase: furniture
          meaning: 가구
          explanation: 셀 수 없는 명사라서 여러 개여도 s를 붙이지 않아요.
    - id: s-3913-03
      speaker: Ximena
      english: Please be careful with that mirror.
      korean: 그 거울은 조심해 주세요.
      notes:
        - phrase: be careful with
          meaning: ~을 조심히 다루다
          explanation: 망가지지 않게 다룰 물건은 with 뒤에 말해요.
    - id: s-3913-04
      speaker: Ximena
      english: It was a present from my grandmother.
      korean: 할머니가 주신 선물이거든요.
    - id: s-3913-05
      speaker: Mover
      english: We'll wrap it in two blankets.
      korean: 담요 두 장으로 쌀게요.
    - id: s-3913-06
      speaker: Mover
      english: Wow, what's in this box, rocks?
      korean: 와, 이 상자엔 뭐가 들었어요, 돌인가요?
    - id: s-3913-07
      speaker: Todd
      english: Sorry, I put all my books in one box.
      korean: 죄송해요, 책을 전부 한 상자에 넣었어요.
    - id: s-3913-08
      speaker: Mover
      english: It's better to use small boxes for books.
      korean: 책은 작은 상자에 담는 게 좋아요.
    - id: s-3913-09
      speaker: Mover
      english: Is this old green chair going, too?
      korean: 이 낡은 초록색 의자도 가져가시나요?
    - id: s-3913-10
      speaker: Ximena
      english: No, we're getting rid of that.
      korean: 아니요, 그건 처분할 거예요.
      notes:
        - phrase: getting rid of
          meaning: ~을 처분하는
          explanation: 버리든 팔든 남에게 주든, 없앤다는 뜻이에요.
    - id: s-3913-11
      speaker: Todd
      english: What? That's my favorite chair!
      korean: 뭐? 내가 제일 좋아하는 의자인데!
    - id: s-3913-12
      speaker: Ximena
      english: There's no room for it in the new place.
      korean: 새집에는 그걸 놓을 자리가 없어.
      notes:
        - phrase: no room
          meaning: 자리가 없는
          explanation: 관사 없는 room은 '방'이 아니라 '공간'이에요.
    - id: s-3913-13
      speaker: Todd
      english: Then I'll put it on the balcony.
      korean: 그럼 발코니에 둘게.
    - id: s-3913-14
      speaker: Mover
      english: I can load it last while you decide.
      korean: 정하시는 동안 두었다가 맨 마지막에 실어도 돼요.
    - id: s-3913-15
      speaker: Ximena
      english: No, take it. Todd, where are the new keys?
      korean: 아니에요, 실어 주세요. 토드, 새집 열쇠 어디 있어?
    - id: s-3913-16
      speaker: Todd
      english: I packed them so we wouldn't lose them.
      korean: 잃어버릴까 봐 짐에 넣었지.
    - id: s-3913-17
      speaker: Ximena
      english: Then go find that box before they load it.
      korean: 그럼 싣기 전에 가서 그 상자를 찾아.

- id: d-3914
  level: A2
  topic: Home
  title: Who ate my noodles?
  voices: { Preston: male, Aisha: female }
  sentences:
    - id: s-3914-00
      speaker: Preston
      english: Did you see my noodles in the fridge?
      korean: 냉장고에 있던 내 국수 봤어?
    - id: s-3914-01
      speaker: Aisha
      english: Oh, were those yours? I had them for lunch.
      korean: 어, 그거 네 거였어? 점심으로 먹었는데.
    - id: s-3914-02
      speaker: Preston
      english: I was saving them for dinner!
      korean: 저녁에 먹으려고 남겨 둔 건데!
      notes:
        - phrase: saving them for
          meaning: ~을 위해 남겨 두는
          explanation: save는 돈뿐 아니라 음식이나 자리를 남겨 둘 때도 써요.
    - id: s-3914-03
      speaker: Aisha
      english: I thought they were leftovers from the party.
      korean: 파티 때 남은 음식인 줄 알았어.
      notes:
        - phrase: leftovers
          meaning: 남은 음식
          explanation: 나중에 먹으려고 둔 음식이에요. 보통 복수로 써요.
    - id: s-3914-04
      speaker: Preston
      english: I thought about them all day at work.
      korean: 회사에서 하루 종일 그 생각만 했단 말이야.
    - id: s-3914-05
      speaker: Aisha
      english: I feel terrible. Let me order you some more.
      korean: 너무 미안하다. 내가 새로 시켜 줄게.
    - id: s-3914-06
      speaker: Preston
      english: Okay, and from now on, the top shelf is mine.
      korean: 좋아, 그리고 이제부터 맨 위 칸은 내 거야.
      notes:
        - phrase: from now on
          meaning: 이제부터는
          explanation: 새 규칙이나 결심을 말할 때 써요. 끝의 on을 빼지 않아요.
    - id: s-3914-07
      speaker: Aisha
      english: Deal. I'll always ask you first.
      korean: 좋아. 꼭 너한테 먼저 물어볼게.

- id: d-3915
  level: A2
  topic: Home
  title: A line of ants
  voices: { Dina: female, Roy: male }
  sentences:
    - id: s-3915-00
      speaker: Dina
      english: There are ants all over the kitchen counter!
      korean: 부엌 조리대에 개미가 잔뜩 있어!
      notes:
        - phrase: all over
          meaning: ~ 곳곳에
          explanation: 표면 여기저기에 퍼져 있다는 뜻이에요.
    - id: s-3915-01
      speaker: Roy
      english: Where are they coming from?
      korean: 어디서 들어오는 거야?
    - id: s-3915-02
      speaker: Dina
      english: From a tiny hole next to the window.
      korean: 창문 옆에 난 조그만 구멍에서.
    - id: s-3915-03
      speaker: Roy
      english: Let's follow them and see where they're going.
      korean: 어디로 가는지 따라가 보자.
    - id: s-3915-04
      speaker: Dina
      english: They're going straight to the honey.
      korean: 꿀로 곧장 가고 있네.
    - id: s-3915-05
      speaker: Dina
      english: Somebody forgot to put the lid back on.
      korean: 누군가 뚜껑을 도로 안 닫았구나.
      notes:
        - phrase: forgot to
          meaning: ~하는 것을 잊었다
          explanation: 해야 할 일을 안 했을 때는 forget 뒤에 to부정사를 써요.
    - id: s-3915-06
      speaker: Roy
      english: Somebody was in a hurry this morning.
      korean: 그 누군가가 오늘 아침에 좀 바빴거든.
    - id: s-3915-07
      speaker: Dina
      english: Well, somebody can wipe the counter now.
      korean: 그럼 그 누군가가 지금 조리대를 닦으면 되겠네.
      notes:
        - phrase: wipe
          meaning: 닦다
          explanation: 행주나 휴지로 표면을 문질러 닦는 거예요. 물로 씻는 것은 wash예요.
    - id: s-3915-08
      speaker: Roy
      english: Okay, and I'll fill that hole, too.
      korean: 알았어, 저 구멍도 내가 막을게.

- id: d-3916
  level: A2
  topic: Home
  title: No water on Tuesday
  voices: { Manager: male, Odette: female }
  sentences:
    - id: s-3916-00
      speaker: Manager
      english: Just so you know, the water will be off tomorrow.
      korean: 참고로 내일 단수됩니다.
      notes:
        - phrase: Just so you know
          meaning: 참고로 말하자면
          explanation: 상대가 알아 두면 좋을 일을 미리 알릴 때 써요.
    - id: s-3916-01
      speaker: Odette
      english: All day? I'm having people over for dinner.
      korean: 하루 종일이요? 저녁에 손님을 초대했는데요.
      notes:
        - phrase: having people over
          meaning: 집에 손님을 부르는
          explanation: 집으로 초대하는 것은 invite 없이 have someone over로도 자주 말해요.
    - id: s-3916-02
      speaker: Manager
      english: Only from nine to two, while we change a pipe.
      korean: 배관을 교체하는 아홉 시부터 두 시까지만요.
    - id: s-3916-03
      speaker: Odette
      english: Then I'll fill a few pots tonight.
      korean: 그럼 오늘 밤에 냄비 몇 개에 물을 받아 둬야겠네요.

- id: d-3917
  level: A2
  topic: Home
  title: Who cleared the snow?
  voices: { Mabel: female, Andy: male }
  sentences:
    - id: s-3917-00
      speaker: Mabel
      english: Andy, did you shovel my driveway this morning?
      korean: 앤디, 오늘 아침에 우리 집 진입로 눈을 치워 줬어요?
      notes:
        - phrase: shovel
          meaning: 삽으로 치우다
          explanation: 명사로는 '삽'이에요. 눈을 치울 때는 clean보다 이 동사를 써요.
    - id: s-3917-01
      speaker: Andy
      english: I was doing mine, so I just kept going.
      korean: 저희 집 치우는 김에 그냥 계속했어요.
    - id: s-3917-02
      speaker: Mabel
      english: You didn't have to do that!
      korean: 안 그래도 되는데!
      notes:
        - phrase: didn't have to
          meaning: 안 그래도 됐는데
          explanation: 뜻밖의 호의나 선물에 고마움을 나타내는 말이에요.
    - id: s-3917-03
      speaker: Andy
      english: It was good exercise, and those steps were icy.
      korean: 운동도 되고 좋았어요. 계단도 얼어 있었고요.
    - id: s-3917-04
      speaker: Mabel
      english: Please let me pay you something.
      korean: 수고비라도 좀 받아요.
    - id: s-3917-05
      speaker: Andy
      english: No way. You always take in my packages.
      korean: 무슨 말씀이세요. 늘 제 택배 맡아 주시잖아요.
    - id: s-3917-06
      speaker: Mabel
      english: Then at least come in and warm up.
      korean: 그럼 들어와서 몸이라도 녹이고 가요.
      notes:
        - phrase: warm up
          meaning: 몸을 녹이다
          explanation: 준비 운동 말고도 언 몸이나 식은 음식을 데울 때 써요.
    - id: s-3917-07
      speaker: Mabel
      english: I just made a pot of hot chocolate.
      korean: 방금 코코아를 한 냄비 끓였어요.
    - id: s-3917-08
      speaker: Andy
      english: I can't say no to that.
      korean: 그건 거절 못 하겠네요.

- id: d-3918
  level: A2
  topic: Home
  title: Getting ready for a yard sale
  voices: { Faith: female, Darren: male }
  sentences:
    - id: s-3918-00
      speaker: Faith
      english: We can't even park in the garage anymore.
      korean: 이제 차고에 차도 못 대겠어.
    - id: s-3918-01
      speaker: Darren
      english: I know. We have way too much stuff.
      korean: 그러게. 물건이 너무너무 많아.
      notes:
        - phrase: way too much
          meaning: 지나치게 많은
          explanation: way는 too 앞에서 '훨씬'이라는 뜻으로 강조해요.
    - id: s-3918-02
      speaker: Faith
      english: Let's have a yard sale this Saturday.
      korean: 이번 토요일에 마당에 내놓고 팔자.
      notes:
        - phrase: yard sale
          meaning: 마당 중고 장터
          explanation: 안 쓰는 물건을 집 앞에서 파는 거예요. garage sale이라고도 해요.
    - id: s-3918-03
      speaker: Faith
      english: We can start with your exercise bike.
      korean: 자기 실내 자전거부터 내놓으면 되겠다.
    - id: s-3918-04
      speaker: Darren
      english: But I use that every day.
      korean: 그건 매일 쓰는데.
    - id: s-3918-05
      speaker: Faith
      english: You hang your coat on it every day.
      korean: 매일 코트를 걸어 두는 거겠지.
    - id: s-3918-06
      speaker: Darren
      english: Okay, then what about your bread machine?
      korean: 좋아, 그럼 자기 제빵기는?
    - id: s-3918-07
      speaker: Faith
      english: I might need that someday.
      korean: 그건 언젠가 필요할지도 몰라.
    - id: s-3918-08
      speaker: Darren
      english: It's still in the box, Faith.
      korean: 페이스, 그거 아직 상자도 안 뜯었어.
    - id: s-3918-09
      speaker: Faith
      english: Fine. They're both going, twenty dollars each.
      korean: 알았어. 둘 다 내놓자, 하나에 20달러씩.

- id: d-3919
  level: A2
  topic: Home
  title: A rice cooker that talks
  voices: { Logan: male, Minji: female }
  sentences:
    - id: s-3919-00
      speaker: Logan
      english: Minji, your rice cooker just said something to me.
      korean: 민지야, 네 밥솥이 방금 나한테 뭐라고 했어.
    - id: s-3919-01
      speaker: Minji
      english: It's telling you to lock the lid.
      korean: 뚜껑을 잠그라는 거야.
    - id: s-3919-02
      speaker: Logan
      english: All the buttons are in Korean. How does it work?
      korean: 버튼이 다 한국어야. 어떻게 쓰는 거야?
      notes:
        - phrase: How does it work
          meaning: 어떻게 쓰는 거야
          explanation: 처음 보는 기계나 제도의 사용법을 물을 때 써요.
    - id: s-3919-03
      speaker: Minji
      english: Did you wash the rice first?
      korean: 쌀은 먼저 씻었어?
    - id: s-3919-04
      speaker: Logan
      english: Yes, and I added water up to the line.
      korean: 응, 물도 눈금까지 부었어.
      notes:
        - phrase: up to the line
          meaning: 눈금까지
          explanation: up to는 높이나 양의 한도를 나타내요.
    - id: s-3919-05
      speaker: Minji
      english: Then turn the handle and press the big button.
      korean: 그럼 손잡이를 돌리고 큰 버튼을 눌러.
    - id: s-3919-06
      speaker: Logan
      english: That's it? How will I know when it's done?
      korean: 그게 끝이야? 다 된 건 어떻게 알아?
    - id: s-3919-07
      speaker: Minji
      english: It'll sound like a train, and then it'll sing.
      korean: 기차 소리를 내다가 노래를 부를 거야.
    - id: s-3919-08
      speaker: Minji
      english: Just keep your face away from the steam.
      korean: 김 나오는 데 얼굴만 가까이 대지 마.

- id: d-3920
  level: A2
  topic: Home
  title: A broken mug
  voices: { Stuart: male, Leila: female }
  sentences:
    - id: s-3920-00
      speaker: Stuart
      english: I have bad news. I broke your blue mug.
      korean: 안 좋은 소식이 있어. 네 파란 머그잔을 깼어.
    - id: s-3920-01
      speaker: Stuart
      english: It slipped out of my hand in the sink.
      korean: 씻다가 손에서 미끄러졌어.
      notes:
        - phrase: slipped out of
          meaning: ~에서 미끄러져 빠졌다
          explanation: 일부러 그런 게 아니라는 느낌을 전해요.
    - id: s-3920-02
      speaker: Leila
      english: The one from my old boyfriend?
      korean: 전 남자 친구가 준 거?
    - id: s-3920-03
      speaker: Stuart
      english: Yes. I can try to glue it.
      korean: 응. 접착제로 붙여 볼 수는 있어.
    - id: s-3920-04
      speaker: Leila
      english: Don't bother. There's a plate from him, too.
      korean: 그럴 것 없어. 걔가 준 접시도 하나 있는데.
      notes:
        - phrase: Don't bother
          meaning: 굳이 그러지 마
          explanation: 수고할 필요가 없다는 뜻이에요. 뒤에 me를 붙이면 귀찮게 하지 말라는 말이 돼요.

- id: d-3921
  level: A2
  topic: Home
  title: Measuring for curtains
  voices: { Opal: female, Rafael: male }
  sentences:
    - id: s-3921-00
      speaker: Opal
      english: The sun woke me up at five again.
      korean: 또 다섯 시에 햇빛 때문에 깼어.
      notes:
        - phrase: woke me up
          meaning: 나를 깨웠다
          explanation: 영어에서는 햇빛이나 소음처럼 깨운 원인을 주어로 자주 써요.
    - id: s-3921-01
      speaker: Rafael
      english: We really need to put up some curtains.
      korean: 정말 커튼을 달아야겠다.
      notes:
        - phrase: put up
          meaning: 달다, 걸다
          explanation: 커튼, 선반, 포스터를 벽에 설치할 때 써요.
    - id: s-3921-02
      speaker: Opal
      english: Let's order them now. How wide is the window?
      korean: 지금 주문하자. 창문 폭이 얼마지?
    - id: s-3921-03
      speaker: Rafael
      english: About as wide as my arms.
      korean: 내가 팔 벌린 것 정도.
    - id: s-3921-04
      speaker: Opal
      english: I can't type that into the website.
      korean: 그걸 사이트에 입력할 순 없잖아.
    - id: s-3921-05
      speaker: Rafael
      english: Okay, hold this end of the tape measure.
      korean: 알았어, 줄자 이쪽 끝을 잡아 봐.
      notes:
        - phrase: tape measure
          meaning: 줄자
          explanation: 딱딱하고 곧은 자는 ruler라고 해요.
    - id: s-3921-06
      speaker: Opal
      english: It's seventy inches. They'll arrive on Friday.
      korean: 70인치네. 금요일에 도착한대.
    - id: s-3921-07
      speaker: Rafael
      english: Until then, let's hang a blanket over it.
      korean: 그때까지는 담요를 걸어 두자.

- id: d-3922
  level: A2
  topic: Home
  title: Juice on the carpet
  voices: { Guest: male, Harriet: female }
  sentences:
    - id: s-3922-00
      speaker: Guest
      english: Oh no, I spilled grape juice on your carpet!
      korean: 어떡해요, 카펫에 포도 주스를 쏟았어요!
      notes:
        - phrase: spilled
          meaning: 쏟았다
          explanation: 실수로 엎지르는 것은 spill, 일부러 따르는 것은 pour예요.
    - id: s-3922-01
      speaker: Harriet
      english: It's okay, but please don't rub it.
      korean: 괜찮아요, 그런데 문지르지는 마세요.
    - id: s-3922-02
      speaker: Harriet
      english: Just press on it with this towel.
      korean: 이 수건으로 꾹 누르기만 하세요.
    - id: s-3922-03
      speaker: Guest
      english: Do you think the stain will come out?
      korean: 얼룩이 빠질까요?
      notes:
        - phrase: come out
          meaning: (얼룩이) 빠지다
          explanation: 얼룩이 주어예요. 사람이 빼는 것은 get it out이에요.
    - id: s-3922-04
      speaker: Harriet
      english: It should, with some cold water and soap.
      korean: 찬물하고 비누면 빠질 거예요.
    - id: s-3922-05
      speaker: Guest
      english: I can still see it. I'll pay for the cleaning.
      korean: 아직 보이네요. 청소비는 제가 낼게요.
    - id: s-3922-06
      speaker: Harriet
      english: Don't be silly. Do you see that big plant?
      korean: 별말씀을요. 저 큰 화분 보이세요?
      notes:
        - phrase: Don't be silly
          meaning: 별말씀을요
          explanation: 나무라는 말이 아니라 지나친 사과나 걱정을 다정하게 말리는 표현이에요.
    - id: s-3922-07
      speaker: Guest
      english: Yes, it's in a strange place.
      korean: 네, 좀 엉뚱한 자리에 있네요.
    - id: s-3922-08
      speaker: Harriet
      english: That's where I dropped my coffee last year.
      korean: 작년에 제가 커피를 엎은 자리예요.

- id: d-3923
  level: A2
  topic: Home
  title: That's my parking spot
  voices: { Nolan: male, Esther: female }
  sentences:
    - id: s-3923-00
      speaker: Nolan
      english: Excuse me, I think you're in my parking spot.
      korean: 실례지만 제 자리에 주차하신 것 같아요.
      notes:
        - phrase: parking spot
          meaning: 주차 자리
          explanation: 차 한 대 자리는 spot, 주차장 전체는 parking lot이에요.
    - id: s-3923-01
      speaker: Esther
      english: Really? The office gave me number nine.
      korean: 그래요? 관리실에서 9번이라고 했는데요.
    - id: s-3923-02
      speaker: Nolan
      english: This is six. You're reading it from the wrong side.
      korean: 여긴 6번이에요. 반대쪽에서 보고 계세요.
    - id: s-3923-03
      speaker: Esther
      english: Oh, my mistake! I'll move right away.
      korean: 어머, 제가 착각했네요! 바로 뺄게요.
      notes:
        - phrase: my mistake
          meaning: 제가 착각했네요
          explanation: 가벼운 착오를 바로 인정하는 말이에요. 친구 사이에서는 my bad라고도 해요.

- id: d-3924
  level: A2
  topic: Home
  title: Ten dollars to cut the grass
  voices: { Cody: male, Mom: female }
  sentences:
    - id: s-3924-00
      speaker: Cody
      english: Mom, are there any jobs I can do for money?
      korean: 엄마, 용돈 벌 만한 일 없어요?
    - id: s-3924-01
      speaker: Mom
      english: You could mow the lawn for ten dollars.
      korean: 잔디 깎으면 10달러 줄게.
      notes:
        - phrase: mow the lawn
          meaning: 잔디를 깎다
          explanation: mow는 go와 같은 모음으로 읽어요. cut the grass라고도 해요.
    - id: s-3924-02
      speaker: Cody
      english: Is that for the front and the back?
      korean: 앞마당이랑 뒷마당 다요?
    - id: s-3924-03
      speaker: Mom
      english: Yes, and you have to pick up the sticks first.
      korean: 그래, 그리고 나뭇가지부터 주워야 해.
    - id: s-3924-04
      speaker: Cody
      english: How much will you pay me to clean my room?
      korean: 제 방 청소는 얼마 주실 거예요?
    - id: s-3924-05
      speaker: Mom
      english: Nothing. That's one of your regular chores.
      korean: 안 줘. 그건 원래 네가 할 집안일이야.
      notes:
        - phrase: chores
          meaning: 집안일
          explanation: housework와 달리 하나씩 셀 수 있어서 맡은 일을 말할 때 좋아요.
    - id: s-3924-06
      speaker: Cody
      english: How about fifteen if I wash the car, too?
      korean: 세차까지 하면 15달러 어때요?
    - id: s-3924-07
      speaker: Mom
      english: Okay, but I'll pay you after I check it.
      korean: 좋아, 대신 돈은 검사하고 나서 줄 거야.
    - id: s-3924-08
      speaker: Cody
      english: I'll start before it gets too hot.
      korean: 너무 더워지기 전에 시작할게요.

- id: d-3925
  level: A2
  topic: Home
  title: A room of her own
  voices: { Willa: female, Dad: male }
  sentences:
    - id: s-3925-00
      speaker: Willa
      english: Dad, can I talk to you about something important?
      korean: 아빠, 중요한 얘기 좀 해도 돼요?
    - id: s-3925-01
      speaker: Dad
      english: Of course. What's on your mind?
      korean: 그럼. 무슨 고민이니?
      notes:
        - phrase: What's on your mind
          meaning: 무슨 고민 있니
          explanation: 할 말이 있어 보이는 사람에게 부드럽게 묻는 말이에요.
    - id: s-3925-02
      speaker: Willa
      english: I'm thirteen now, and I want my own room.
      korean: 저 이제 열세 살이니까 제 방을 갖고 싶어요.
      notes:
        - phrase: my own room
          meaning: 나만의 방
          explanation: own은 늘 my나 your 같은 소유격 뒤에 써요.
    - id: s-3925-03
      speaker: Dad
      english: I thought you liked sharing with your sister.
      korean: 동생이랑 같이 쓰는 걸 좋아하는 줄 알았는데.
    - id: s-3925-04
      speaker: Willa
      english: She goes to bed at eight, so I read in the closet.
      spoken: She goes to bed at eight, so I reed in the closet.
      korean: 걔가 여덟 시에 자서 저는 옷장 안에서 책을 읽어요.
    - id: s-3925-05
      speaker: Dad
      english: I didn't know that. But we only have two bedrooms.
      korean: 그건 몰랐네. 그런데 우리 집엔 방이 두 개뿐이잖아.
    - id: s-3925-06
      speaker: Willa
      english: What about the little room next to the stairs?
      korean: 계단 옆에 있는 작은 방은요?
    - id: s-3925-07
      speaker: Dad
      english: You mean my office?
      korean: 아빠 서재 말이니?
      notes:
        - phrase: You mean
          meaning: ~ 말이야?
          explanation: 상대가 가리키는 것이 맞는지 되물을 때 써요.
    - id: s-3925-08
      speaker: Willa
      english: You always work at the kitchen table anyway.
      korean: 어차피 맨날 식탁에서 일하시잖아요.
    - id: s-3925-09
      speaker: Dad
      english: That's true, but will a bed fit in there?
      korean: 그건 그런데, 거기 침대가 들어갈까?
      notes:
        - phrase: fit in there
          meaning: 거기에 들어가다
          explanation: 크기가 맞아서 들어간다는 뜻일 때는 enter가 아니라 fit이에요.
    - id: s-3925-10
      speaker: Willa
      english: Yes, I measured it and drew a plan.
      korean: 네, 재 보고 배치도도 그렸어요.
    - id: s-3925-11
      speaker: Dad
      english: Wow, you even drew a little lamp.
      korean: 와, 작은 스탠드까지 그렸구나.
      notes:
        - phrase: lamp
          meaning: 스탠드
          explanation: 책상 위의 '스탠드'는 영어로 stand가 아니라 lamp예요.
    - id: s-3925-12
      speaker: Dad
      english: It gets pretty cold in there in the winter.
      korean: 그 방은 겨울에 꽤 추워.
    - id: s-3925-13
      speaker: Willa
      english: I'll sleep in a hat if I have to.
      korean: 필요하면 모자 쓰고 잘게요.
    - id: s-3925-14
      speaker: Dad
      english: Let me talk it over with your mom tonight.
      korean: 오늘 밤에 엄마랑 의논해 볼게.
      notes:
        - phrase: talk it over
          meaning: 의논하다
          explanation: 결정하기 전에 충분히 이야기해 본다는 뜻이에요.
    - id: s-3925-15
      speaker: Willa
      english: She already said it's okay with her.
      korean: 엄마는 벌써 괜찮다고 하셨어요.
    - id: s-3925-16
      speaker: Dad
      english: Then I guess I'm moving out on Saturday.
      korean: 그럼 아빠가 토요일에 방을 빼야겠구나.

- id: d-3926
  level: A2
  topic: Home
  title: A noisy door
  voices: { Ivan: male, Greta: female }
  sentences:
    - id: s-3926-00
      speaker: Ivan
      english: This door squeaks every time I open it.
      korean: 이 문은 열 때마다 삐걱거리네.
      notes:
        - phrase: squeaks
          meaning: 삐걱거리다
          explanation: 문, 새 신발, 쥐가 내는 높은 소리에 모두 써요.
    - id: s-3926-01
      speaker: Greta
      english: Please don't put any oil on it.
      korean: 거기 기름칠하지 마.
    - id: s-3926-02
      speaker: Greta
      english: That's how I know when the kids come home.
      korean: 그 소리로 애들이 언제 들어오는지 안단 말이야.

- id: d-3927
  level: A2
  topic: Home
  title: A night on the couch
  voices: { Paloma: female, Reid: male }
  sentences:
    - id: s-3927-00
      speaker: Paloma
      english: Sorry, I don't have a guest room.
      korean: 미안, 손님방이 없어.
    - id: s-3927-01
      speaker: Reid
      english: The couch is fine. It's better than a hotel.
      korean: 소파면 충분해. 호텔보다 낫지.
    - id: s-3927-02
      speaker: Paloma
      english: Here's a pillow and an extra blanket.
      korean: 여기 베개하고 여분 담요야.
    - id: s-3927-03
      speaker: Paloma
      english: Help yourself to anything in the kitchen.
      korean: 부엌에 있는 건 뭐든 마음대로 먹어.
      notes:
        - phrase: Help yourself to
          meaning: ~을 마음껏 먹어
          explanation: 묻지 말고 직접 꺼내 먹으라고 손님에게 하는 말이에요.
    - id: s-3927-04
      speaker: Reid
      english: Do you mind if I take a quick shower?
      korean: 샤워 좀 얼른 해도 될까?
      notes:
        - phrase: Do you mind if
          meaning: ~해도 될까
          explanation: 꺼리는지 묻는 말이라서 허락할 때 No나 Not at all로 답해요.
    - id: s-3927-05
      speaker: Paloma
      english: Not at all, but hot and cold are backward.
      korean: 그럼, 그런데 온수랑 냉수가 반대로 돼 있어.
    - id: s-3927-06
      speaker: Reid
      english: Good to know. Is there anything else?
      korean: 알아 둬야겠네. 또 다른 건 없어?
      notes:
        - phrase: Good to know
          meaning: 알아 두니 좋네
          explanation: 쓸모 있는 정보를 들었을 때 하는 맞장구예요.
    - id: s-3927-07
      speaker: Paloma
      english: The cat may sit on you around six.
      korean: 여섯 시쯤 고양이가 네 위에 올라앉을지도 몰라.
    - id: s-3927-08
      speaker: Reid
      english: That's fine with me. See you in the morning.
      korean: 난 괜찮아. 아침에 보자.

- id: d-3928
  level: A2
  topic: Home
  title: Eleven floors of stairs
  voices: { Bernice: female, Kwame: male }
  sentences:
    - id: s-3928-00
      speaker: Bernice
      english: Don't tell me the elevator is broken again.
      korean: 설마 엘리베이터가 또 고장 난 건 아니겠죠.
      notes:
        - phrase: Don't tell me
          meaning: 설마 ~은 아니겠지
          explanation: 말하지 말라는 뜻이 아니라 나쁜 예감이 들 때 하는 말이에요.
    - id: s-3928-01
      speaker: Kwame
      english: The sign says they'll fix it by tomorrow.
      korean: 안내문에 내일까지 고친다고 돼 있네요.
      notes:
        - phrase: by tomorrow
          meaning: 내일까지
          explanation: 끝내는 기한은 by, 그때까지 계속되는 일은 until이에요.
    - id: s-3928-02
      speaker: Bernice
      english: And today I bought a whole watermelon.
      korean: 하필 오늘 수박을 한 통 샀는데.
    - id: s-3928-03
      speaker: Kwame
      english: What floor do you live on?
      korean: 몇 층에 사세요?
    - id: s-3928-04
      speaker: Bernice
      english: The eleventh, all the way at the top.
      korean: 11층이요, 맨 꼭대기요.
      notes:
        - phrase: all the way
          meaning: 끝까지 쭉
          explanation: 거리가 멀다는 느낌을 더해 줘요.
    - id: s-3928-05
      speaker: Kwame
      english: I'm on the ninth. Let me carry it for you.
      korean: 저는 9층이에요. 제가 들어 드릴게요.
    - id: s-3928-06
      speaker: Bernice
      english: Are you sure? It's heavier than it looks.
      korean: 괜찮겠어요? 보기보다 무거워요.
    - id: s-3928-07
      speaker: Kwame
      english: We can rest on every third floor.
      korean: 세 층마다 쉬면 되죠.
    - id: s-3928-08
      speaker: Bernice
      english: Then half of it is yours when we get there.
      korean: 그럼 도착하면 반은 가져가요.

- id: d-3929
  level: A2
  topic: Home
  title: A bird in the living room
  voices: { Tobias: male, Shay: female, Grandpa: male-2 }
  sentences:
    - id: s-3929-00
      speaker: Shay
      english: A bird just flew in through the back door!
      korean: 방금 뒷문으로 새가 날아 들어왔어요!
    - id: s-3929-01
      speaker: Tobias
      english: I'll catch it with this shopping bag.
      korean: 내가 이 장바구니로 잡을게.
    - id: s-3929-02
      speaker: Grandpa
      english: Calm down, both of you. You're scaring it.
      korean: 둘 다 진정해라. 새가 놀라잖니.
      notes:
        - phrase: Calm down
          meaning: 진정해
          explanation: 흥분한 사람에게 하는 말이에요. 윗사람에게 쓰면 무례할 수 있어요.
    - id: s-3929-03
      speaker: Shay
      english: It's sitting on top of the clock now.
      korean: 이제 시계 위에 앉았어요.
    - id: s-3929-04
      speaker: Grandpa
      english: Turn off the lights and open one window wide.
      korean: 불을 끄고 창문 하나를 활짝 열어라.
    - id: s-3929-05
      speaker: Tobias
      english: Why do we need to turn off the lights?
      korean: 불은 왜 꺼야 돼요?
    - id: s-3929-06
      speaker: Grandpa
      english: Birds usually fly toward the brightest place.
      korean: 새는 보통 제일 밝은 쪽으로 날아가거든.
    - id: s-3929-07
      speaker: Shay
      english: There it goes! It worked, Grandpa!
      korean: 나간다! 성공이에요, 할아버지!
      notes:
        - phrase: There it goes
          meaning: 저기 간다
          explanation: 무언가 움직여 멀어지는 것을 보면서 하는 말이에요.
    - id: s-3929-08
      speaker: Tobias
      english: It left something on the clock, though.
      korean: 그런데 시계 위에 뭘 남기고 갔어요.
      notes:
        - phrase: though
          meaning: 그런데, 그래도
          explanation: 문장 끝에 붙이면 but보다 가볍게 덧붙이는 느낌이에요.

- id: d-3930
  level: A2
  topic: Home
  title: One ripe tomato on the balcony
  voices: { Lamont: male, Eve: female }
  sentences:
    - id: s-3930-00
      speaker: Lamont
      english: Come out to the balcony. Our first tomato is ripe!
      korean: 발코니로 나와 봐. 우리 첫 토마토가 익었어!
      notes:
        - phrase: ripe
          meaning: (열매가) 익은
          explanation: 과일과 채소에 써요. 고기가 익은 것은 done이나 cooked예요.
    - id: s-3930-01
      speaker: Eve
      english: After three months, we got one tomato?
      korean: 석 달 키워서 토마토 하나야?
    - id: s-3930-02
      speaker: Lamont
      english: Yes, and we grew it ourselves.
      korean: 응, 그래도 우리가 직접 키운 거잖아.
    - id: s-3930-03
      speaker: Eve
      english: You're right. I'll get the good plates.
      korean: 맞아. 좋은 접시 꺼내 올게.

- id: d-3931
  level: A2
  topic: Home
  title: A box in the attic
  voices: { Celeste: female, Hugh: male }
  sentences:
    - id: s-3931-00
      speaker: Celeste
      english: Look what I found up in the attic.
      korean: 다락에서 내가 뭘 찾았는지 봐.
      notes:
        - phrase: attic
          meaning: 다락
          explanation: 지붕 바로 밑 공간으로, 미국 주택에서는 주로 창고로 써요.
    - id: s-3931-01
      speaker: Hugh
      english: That box isn't ours. What's inside?
      korean: 우리 상자가 아닌데. 안에 뭐가 있어?
    - id: s-3931-02
      speaker: Celeste
      english: Old photos of a family in front of this house.
      korean: 이 집 앞에서 찍은 어느 가족의 옛날 사진들이야.
    - id: s-3931-03
      speaker: Hugh
      english: Our big tree was shorter than that boy!
      korean: 우리 집 큰 나무가 저 남자애보다 작았네!
    - id: s-3931-04
      speaker: Celeste
      english: They must belong to the people who lived here before.
      korean: 전에 살던 분들 것인가 봐.
      notes:
        - phrase: belong to
          meaning: ~의 것이다
          explanation: 물건을 주어로 하고 주인을 to 뒤에 말해요.
    - id: s-3931-05
      speaker: Hugh
      english: I think we still have their new address.
      korean: 그분들 새 주소가 아직 있을 거야.
    - id: s-3931-06
      speaker: Celeste
      english: Let's mail these to them this week.
      korean: 이번 주에 우편으로 보내 드리자.
    - id: s-3931-07
      speaker: Hugh
      english: First, let's take our picture in the same spot.
      korean: 그 전에 우리도 같은 자리에서 사진 한 장 찍자.

- id: d-3932
  level: A2
  topic: Home
  title: A new code for the door
  voices: { Yara: female, Dominic: male }
  sentences:
    - id: s-3932-00
      speaker: Yara
      english: I'm outside, and the door code isn't working.
      korean: 나 밖인데 현관 비밀번호가 안 먹혀.
      notes:
        - phrase: door code
          meaning: 현관 비밀번호
          explanation: 숫자로 누르는 번호는 password보다 code라고 해요.
    - id: s-3932-01
      speaker: Dominic
      english: Sorry, I changed it to our wedding date.
      korean: 미안, 우리 결혼기념일로 바꿨어.
    - id: s-3932-02
      speaker: Yara
      english: Oh, that's sweet. Could you just open the door?
      korean: 아, 로맨틱하네. 그냥 문 좀 열어 줄래?
    - id: s-3932-03
      speaker: Dominic
      english: You don't remember it, do you?
      korean: 기억 안 나는구나, 그렇지?

- id: d-3933
  level: A2
  topic: Home
  title: A tired vacuum cleaner
  voices: { Percy: male, Nia: female }
  sentences:
    - id: s-3933-00
      speaker: Percy
      english: I think we need a new vacuum.
      korean: 청소기를 새로 사야 할 것 같아.
      notes:
        - phrase: vacuum
          meaning: 진공청소기
          explanation: cleaner라고만 하면 세제나 청소하는 사람으로 알아들어요.
    - id: s-3933-01
      speaker: Nia
      english: Why? We only bought it last spring.
      korean: 왜? 지난봄에 샀잖아.
    - id: s-3933-02
      speaker: Percy
      english: It makes a lot of noise but doesn't pick anything up.
      korean: 소리만 요란하고 아무것도 못 빨아들여.
    - id: s-3933-03
      speaker: Nia
      english: When was the last time you emptied it?
      korean: 마지막으로 비운 게 언제야?
      notes:
        - phrase: the last time
          meaning: 마지막으로 ~한 때
          explanation: 오래 안 했을 것 같은 일을 물을 때 When was 뒤에 붙여요.
    - id: s-3933-04
      speaker: Percy
      english: What do you mean, emptied it?
      korean: 비우다니 무슨 말이야?
    - id: s-3933-05
      speaker: Nia
      english: Where did you think all the dust went?
      korean: 그 먼지가 다 어디로 가는 줄 알았어?
    - id: s-3933-06
      speaker: Percy
      english: I never really thought about it.
      korean: 딱히 생각해 본 적이 없어.
    - id: s-3933-07
      speaker: Nia
      english: Press this button, but do it outside.
      korean: 이 버튼을 눌러. 단, 밖에 나가서 해.
    - id: s-3933-08
      speaker: Percy
      english: Okay, I'll empty it and try again.
      korean: 알았어, 비우고 다시 해 볼게.
